// Prints the text of each page of the PDF on standard input. pdf.js is an ES module, which Jest cannot load.
import {buffer} from 'node:stream/consumers';
import {getDocumentProxy} from 'unpdf';

const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)));
const pages = [];
for (let number = 1; number <= pdf.numPages; number += 1) {
  const page = await pdf.getPage(number);
  const {items} = await page.getTextContent();
  const written = items.filter(item => item.str.trim());
  pages.push({
    text: items
      .map(item => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
    size: page.view.slice(2).map(Math.round),
    right: Math.max(...written.map(item => item.transform[4] + item.width)),
  });
}
console.log(JSON.stringify(pages));
