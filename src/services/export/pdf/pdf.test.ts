import {openDatabase} from '../../database';
import {EXAMPLE_POINTS, exampleCalculation, exampleRun, setUpRun} from '../../runs/testing/runs';
import {memoryDevice} from '../../testing/device';
import {reportOf} from '../../testing/reports';
import {calculationDocument, calculationParts} from '../calculation';
import {toText} from '../document';
import {reportParts} from '../report';
import {runParts} from '../run';
import {DETAILS, noncompliantRectangle, planAlone, readFonts, threeRunJob} from '../testing/jobs';
import {readFont, readPdf} from '../testing/readPdf';
import {toPdf} from '.';
import {isInFont} from './coverage';

const pagesOf = async (parts, laboratory = 'Messinstitut Nord') =>
  readPdf(await toPdf(() => parts, {readFonts, laboratory}));
const textOf = pages => pages.map(page => page.text).join(' ');
const simulatedReport = count =>
  reportParts(
    {model: 'isoStd', serial: 'SIM-1', firmware: '1', simulated: true},
    reportOf(Array(count).fill([10.1, 10])),
  );

/** A4 less the right margin of 48, and a point for rounding. */
const RIGHT_EDGE = 548.3;

describe('20 points with three runs', () => {
  const {calculation, runs} = threeRunJob();
  let pages;
  beforeAll(async () => (pages = await pagesOf(calculationParts(calculation, runs))));

  test('page one says who, where, when, each verdict and the main figures', () => {
    for (const words of [
      'Kiln 2',
      'Nordzement AG',
      'Werk Süd, Lägerdorf',
      '4 May 2026',
      'Day shift',
      'Run 1 ✓ Pass',
      'Run 2 ✗ Fail Outside 95 to 115 %: point 7.',
      'Dust, normal dry (mg/m³)',
      'The mean is of runs 1, 2 and 3.',
    ])
      expect(pages[0].text).toContain(words);
  });

  test('each page is A4, with the laboratory, its record, the version and its number', () => {
    const records = pages.map(({text, size, right}, place) => {
      expect(size).toEqual([595, 842]);
      expect(right).toBeLessThan(RIGHT_EDGE);
      expect(text).toContain('Messinstitut Nord');
      expect(text).toContain(`Calculator ${calculation.outcome.version}`);
      expect(text).toContain(`Page ${place + 1} of ${pages.length}`);
      return /Record (\S+) ·/.exec(text)[1];
    });
    expect(records.filter((id, place) => id !== records[place - 1])).toEqual([
      calculation.id,
      ...runs.map(run => run.id),
      calculation.id,
    ]);
  });

  test('each run has its chart, and the font has every letter of the app’s own', () => {
    expect(textOf(pages).match(/Ratio at each point, %/g)).toHaveLength(3);
    expect(textOf(pages)).toContain('ρ = p·M / (R·T)');
    expect(textOf(pages)).toContain('D/2·(1 −/+ √(');
    expect(textOf(pages)).not.toMatch(/□|Incomplete|Preliminary|Simulated/);
  });
});

test('a plan alone has its side view, although its lengths pass', async () => {
  const [first] = await pagesOf(calculationParts(planAlone()));
  expect(first.text).toContain('Compliant, geometry only');
  expect(first.text).toMatch(/Sampling ports.*Disturbance/);
});

test('a noncompliant rectangle has its shortfall, corrections and statement, and is preliminary throughout', async () => {
  const pages = await pagesOf(calculationParts(noncompliantRectangle()));
  // Dh is 2 × 2000 × 1000 / 3000 mm, and five of them are 6667 mm.
  expect(pages[0].text).toContain('✗ Noncompliant');
  expect(pages[0].text).toContain('4267 mm short.');
  expect(textOf(pages)).toMatch(/Corrections.*Points 8 → 12.*Deviation statement/);
  for (const {text} of pages) expect(text).toContain('Preliminary figures');
});

test('an incomplete run is marked on page one and on its own pages, and nowhere else', async () => {
  const calculation = exampleCalculation();
  const short = exampleRun({calculation, number: 2, rows: EXAMPLE_POINTS.slice(0, 2)});
  const runs = [exampleRun({calculation}), short, setUpRun(calculation, 3)];
  const [first, ...rest] = await pagesOf(calculationParts(calculation, runs));
  expect(first.text).toContain('Incomplete: runs 2 and 3');
  expect(rest.map(({text}) => text.includes('⚠ Incomplete: run 2'))).toEqual(
    rest.map(({text}) => text.includes(`Record ${short.id}`)),
  );
});

test('a run alone has the worked example’s figures, with every decimal', async () => {
  const text = textOf(await pagesOf(runParts(exampleRun())));
  expect(text).toContain('Whole-run ratio 96.9 %');
  expect(text).toContain('Sampled volume, normal dry 0.5317 m³');
});

test('a simulated report says so on every page, and its table repeats its header', async () => {
  const pages = await pagesOf(simulatedReport(100));
  expect(pages.length).toBeGreaterThan(2);
  for (const {text} of pages) {
    expect(text).toContain('Simulated, not a measurement');
    expect(text).toMatch(/Points Point Time \(s\) Duct \(m\/s\)/);
  }
  expect(textOf(pages).match(/60 10 10\.1 101\.0 20 Pass/g)).toHaveLength(100);
});

test('a report past the limit is refused before any font is read', async () => {
  const unread = jest.fn();
  await expect(toPdf(() => simulatedReport(10_000), {readFonts: unread})).rejects.toThrow(
    'A PDF holds up to 1000 points, and this has 10\u202f000. A CSV holds them all.',
  );
  expect(unread).not.toHaveBeenCalled();
});

test('the longest names wrap, and the longest notes leave the verdict on page one', async () => {
  const [name, client, laboratory] = ['W', 'Щ', 'M'].map(letter => letter.repeat(120));
  const details = {...DETAILS, client, notes: 'Note\n'.repeat(400)};
  const calculation = {...exampleCalculation(), name, details};
  const pages = await pagesOf(
    calculationParts(calculation, [exampleRun({calculation})]),
    laboratory,
  );
  for (const {right} of pages) expect(right).toBeLessThan(RIGHT_EDGE);
  for (const text of [name, client, laboratory, 'Run1✗Fail'])
    expect(pages[0].text.replaceAll(' ', '')).toContain(text);
  // Once for the calculation, and once among the run's inputs.
  expect(textOf(pages).match(/Note\b/g).length).toBeGreaterThanOrEqual(800);
});

test('a letter that the font lacks leaves a box, and page one names it', async () => {
  const calculation = {...planAlone(), name: 'Печь 窑 <b>&', details: {site: 'Su\u0308d 🔥'}};
  const [first] = await pagesOf(calculationParts(calculation), 'Lab م');
  for (const words of ['Печь □ <b>&', 'Süd □', 'Lab □', 'U+7A91', 'U+1F525', 'U+0645'])
    expect(first.text).toContain(words);
});

test.each(['Regular', 'SemiBold'])(
  '%s has every letter listed, and digits of one width',
  weight => {
    const {codePoints, digitWidths} = readFont(`assets/fonts/pdf/Inter-${weight}.ttf`);
    const inFile = new Set(codePoints);
    const listed = Array.from({length: 0x10000}, (_, codePoint) => codePoint).filter(isInFont);
    expect(listed.filter(codePoint => !inFile.has(codePoint))).toEqual([]);
    expect([...'ΔρπΣ√ᵢ₂→−\u202fØ□✓✗⚠'].filter(each => !isInFont(each.codePointAt(0)))).toEqual([]);
    expect(new Set(digitWidths).size).toBe(1);
  },
);

test('a calculation’s document has its stored runs in full, and never leaves one out', async () => {
  const device = memoryDevice();
  const {runs} = await openDatabase(device);
  const calculation = exampleCalculation();
  const run = exampleRun({calculation});
  await runs.save([run, exampleRun()]);
  const text = toText(await calculationDocument(calculation, runs));
  expect(text.match(/SAMPLING RUN/g)).toHaveLength(1);
  expect(text).toContain('4 | 8 | 90 | 149 | 1584');

  device.values[Object.keys(device.values).find(key => key.includes(run.id))] = '{';
  await expect(calculationDocument(calculation, runs)).rejects.toThrow('Run 1 could not be read.');
});
