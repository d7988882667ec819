import {MODELS} from '../src/services/instruments/models';
import {MOST_REPORT_POINTS} from '../src/services/instruments/messages';
import type {SimulatedInstrument} from './instrument';
import {FAULTS, type Fault} from './link';

const FIRMWARES = {
  '2024.2.0': 'New, 2024.2.0',
  '2020.04.1': 'Old, 2020.04.1',
  'rev B': 'Unreadable, “rev B”',
};

const escaped = (text: string): string =>
  text.replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);

function select(label: string, name: string, options: [string, string][], chosen: string): string {
  const items = options.map(
    ([value, text]) =>
      `<option value="${value}"${value === chosen ? ' selected' : ''}>${text}</option>`,
  );
  return `<label>${label} <select name="${name}">${items.join('')}</select></label>`;
}

const form = (title: string, action: string, content: string): string =>
  `<h2>${title}</h2><form method="post" action="/control/${action}">${content}</form>`;

export function controlPage(
  {identity, status, now}: SimulatedInstrument,
  fault: Fault,
  host: string,
): string {
  const faults = Object.entries(FAULTS).map(
    ([value, label]) =>
      `<button name="fault" value="${value}" aria-pressed="${value === fault}">${label}</button>`,
  );
  const build = [
    select(
      'Model',
      'model',
      Object.entries(MODELS).map(([id, {name}]) => [id, name]),
      identity.model,
    ),
    select('Firmware', 'firmware', Object.entries(FIRMWARES), identity.firmware),
    `<label><input type="checkbox" name="highSpeed"${identity.highSpeed ? ' checked' : ''}> High-speed transfer</label>`,
    '<button>Replace the instrument</button>',
  ];
  const report = [
    `<label>Points <input type="number" name="points" value="1000" min="0" max="${MOST_REPORT_POINTS}" required></label>`,
    '<label>Padded to <input type="number" name="megabytes" value="5" min="0" max="25" step="any" required> MB</label>',
    '<button>Add a report</button>',
  ];
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Instrument simulator</title>
<style>
  body {font: 1rem/1.4 system-ui; max-width: 36rem; margin: 1rem auto; padding: 0 1rem}
  form {display: flex; flex-wrap: wrap; gap: 0.5rem 1rem; align-items: center}
  button, select, input {font: inherit; padding: 0.5rem; max-width: 100%}
  [aria-pressed='true'] {background: #0a4a82; color: white}
</style>
<main>
<h1>Instrument simulator</h1>
<p>In the app, add the address <strong>${host}</strong>.</p>
<p>Serial ${identity.serial}, firmware ${escaped(identity.firmware)}: ${status.state}.
Its clock reads ${new Date(now).toLocaleTimeString('en-GB')}. <a href="/">Refresh</a></p>
${form('Link', 'fault', faults.join(''))}
${form('Instrument', 'build', build.join(''))}
${form('Reports', 'report', report.join(''))}
${form('Run', 'alarm', '<button>Raise an alarm in the run</button>')}
</main>
</html>`;
}
