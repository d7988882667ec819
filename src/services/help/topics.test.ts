import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {HELP_TOPICS} from './topics';

test('the guide’s “What the words mean” says what Help says', () => {
  const guide = readFileSync(join(__dirname, '../../../docs/guide.md'), 'utf8');
  const section = guide.split(/^## /m).find(each => each.startsWith('What the words mean'));
  const topics = section
    .split(/^### /m)
    .slice(1)
    .map(topic => {
      const [title, ...paragraphs] = topic.trim().split(/\r?\n\r?\n/);
      return {title, paragraphs: paragraphs.map(each => each.replace(/\r?\n/g, ' '))};
    });
  expect(topics).toEqual(HELP_TOPICS);
});
