import {BASIS_WORDS} from '../calculation/figures';
import {LIMITS} from '../en15259';
import {RUN_LIMITS} from '../runs/checks';
import {VERDICT_WORDS} from '../runs/verdictWords';
import {ISOKINETIC_PCT} from '../sampling';
import {capitalised} from '../text/words';

export type HelpTopic = {title: string; paragraphs: string[]};

const {upstream, downstream, outlet} = LIMITS.lengthsDh;
const EXAMPLE_DIAMETER_MM = 800;
const RATIO_RANGE = `${ISOKINETIC_PCT.least} to ${ISOKINETIC_PCT.most} %`;
const basisLabel = (basis: keyof typeof BASIS_WORDS): string => capitalised(BASIS_WORDS[basis]);

/** docs/guide.md holds the same text, and a test keeps the two alike. */
export const HELP_TOPICS: HelpTopic[] = [
  {
    title: 'Dh, the hydraulic diameter',
    paragraphs: [
      'Straight lengths are counted in Dh. For a round duct it is the inner diameter. For a rectangular one it is 2 × width × depth / (width + depth).',
      `The ports need ${upstream} Dh of straight duct upstream, ${downstream} Dh downstream, and ${outlet} Dh to an open outlet. In a round duct of ${EXAMPLE_DIAMETER_MM} mm, ${upstream} Dh is ${upstream * EXAMPLE_DIAMETER_MM} mm.`,
    ],
  },
  {
    title: 'The flow basis',
    paragraphs: [
      'The same gas is more litres hot and wet in the duct than cool and dry at the meter. The basis says which litres your target flow means, so the wrong one gives the wrong nozzle.',
      `${basisLabel('meter-dry')}: you read the flow from a dry gas meter, after the dryer.`,
      `${basisLabel('normal-dry')}: your sampler shows dry normal litres. Check that its reference is the same.`,
      `${basisLabel('duct')}: your sampler shows the flow as it enters the nozzle.`,
    ],
  },
  {
    title: 'Geometry only',
    paragraphs: [
      'No rule checked so far fails, but the flow is not fully checked. That is normal for a plan made before the climb.',
      `To complete the check, enter on the Traverse step a Δp at every point, the largest flow angle, and whether you saw reverse flow. The flow criteria are met with every Δp above ${LIMITS.deltaPPa} Pa, highest to lowest velocity under ${LIMITS.velocityRatio} : 1, an angle under ${LIMITS.swirlDeg}° and no reverse flow.`,
    ],
  },
  {
    title: 'After Noncompliant',
    paragraphs: [
      'A rule fails that moving or adding points cannot mend, such as a straight length, the number of ports or the flow. First check what you typed. The explanation then says what falls short and by how much, and for a length, where the ports could go or how much straight duct is missing.',
      'If the ports cannot move today, measure the flow, use more points where the app offers them, and report the deviation. “Share deviation statement” gives a paragraph for the client. You can still save and sample.',
      'A short length stays Noncompliant even when the flow criteria are met. The app reports the rules that it checked, and does not certify a site.',
    ],
  },
  {
    title: 'A run and its verdict',
    paragraphs: [
      'Open a saved calculation and tap “New run”. At each point, type the Δp and set the flow that the app shows. The isokinetic ratio compares the gas that you drew with what the nozzle should have taken: at 100 % the gas enters the nozzle as fast as it moves in the duct.',
      `${VERDICT_WORDS.fail}: a point’s ratio, or the finished run’s, is outside ${RATIO_RANGE}.`,
      `${VERDICT_WORDS.incomplete}: no ratio fails, but a planned point, a Δp or the last meter reading is missing.`,
      `${VERDICT_WORDS.pass}: every ratio is within ${RATIO_RANGE}. Without a meter reading at every point, it reads “${VERDICT_WORDS['pass-whole-run']}”.`,
      `The run checks stand beside the verdict and do not change it: a leak of at most ${RUN_LIMITS.mostLeakPct} % of the mean meter flow, the same time at each point, at least ${RUN_LIMITS.leastPointMinutes} min a point, and at least ${RUN_LIMITS.leastTotalMinutes} min in all. Water and dust can be added days later.`,
    ],
  },
  {
    title: 'Backup and import',
    paragraphs: [
      'Your work is only on this phone until you share it. “Back up” in Settings makes one file of everything: send it somewhere off the phone. Settings shows the last backup. To pass a colleague one calculation with its runs, share it as a “Job file”.',
      '“Import” in Settings takes either file, and shows what is new, the same and different before you tap “Add to this phone”. It deletes nothing. A record that changed only on the other phone is brought up to date. Where both sides changed a record it keeps both, and importing a file twice changes nothing.',
    ],
  },
];
