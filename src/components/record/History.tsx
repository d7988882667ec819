import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeEntry, type Terms} from '../../services/calculation/factWords';
import {type HistoryEntry} from '../../services/calculation/history';
import {Panel} from '../base/Panel';
import {Text} from '../base/Text';
import {useFirstFew} from '../base/useFirstFew';
import {Changes} from './Facts';

function Entry({entry, terms}: {entry: HistoryEntry; terms?: Terms}): ReactElement {
  const {title, detail} = describeEntry(entry);
  return (
    <View testID="history-entry" style={styles.entry}>
      <Text face="strong">{title}</Text>
      <Text face="small" tone="muted">
        {detail}
      </Text>
      <Changes changes={[...entry.inputs, ...entry.results]} terms={terms} />
    </View>
  );
}

type Props = {id: string; history: readonly HistoryEntry[]; terms?: Terms};

/** Every change to a record, the latest first, and the id that its exports carry. */
export function History({id, history, terms}: Props): ReactElement {
  const {shown, more} = useFirstFew([...history.entries()].reverse(), 'entries', 5);
  return (
    <Panel title="History">
      {shown.map(([place, entry]) => (
        <Entry key={place} entry={entry} terms={terms} />
      ))}
      {more}
      <Text face="small" tone="muted" selectable>{`Record ${id}`}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({entry: {gap: 2}});
