// Prints what a font file holds. fontkit is an ES module, which Jest cannot load.
import {openSync} from 'fontkit';

const font = openSync(process.argv[2]);
const digitWidths = [...'0123456789'].map(digit => font.layout(digit).advanceWidth);
console.log(JSON.stringify({codePoints: font.characterSet, digitWidths}));
