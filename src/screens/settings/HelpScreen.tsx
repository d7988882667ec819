import type {ReactElement} from 'react';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {HELP_TOPICS} from '../../services/help/topics';

export function HelpScreen(): ReactElement {
  return (
    <Page>
      {HELP_TOPICS.map(({title, paragraphs}) => (
        <Panel key={title} title={title}>
          {paragraphs.map(paragraph => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Panel>
      ))}
    </Page>
  );
}
