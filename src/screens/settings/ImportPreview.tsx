import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Notice} from '../../components/base/Notice';
import {Text} from '../../components/base/Text';
import {useFirstFew} from '../../components/base/useFirstFew';
import {Changes} from '../../components/record/Facts';
import {totalOf, type Counts, type Named, type Preview} from '../../services/backup/preview';
import type {Relation} from '../../services/backup/relations';
import {
  describeCounts,
  describeCover,
  describeLeftOut,
  describeRecord,
} from '../../services/backup/words';
import {RUN_TERMS} from '../../services/runs/facts';
import {counted} from '../../services/text/words';

const FIRST_NAMED = 3;

const GROUPS: {relation: Relation; title: string; effect: string}[] = [
  {relation: 'new', title: 'New', effect: 'To be added.'},
  {relation: 'newer', title: 'Different: newer in the file', effect: 'To be brought up to date.'},
  {
    relation: 'diverged',
    title: 'Different: changed on both sides',
    effect: 'Both are kept. The file’s version is added as a copy.',
  },
  {relation: 'older', title: 'Different: newer on this phone', effect: 'No change.'},
  {relation: 'same', title: 'The same', effect: 'No change.'},
];

type GroupProps = (typeof GROUPS)[number] & {counts: Counts; named: readonly Named[]};

function Group({relation, title, effect, counts, named}: GroupProps): ReactElement | null {
  const {shown, more} = useFirstFew(named, 'names', FIRST_NAMED);
  if (totalOf(counts) === 0) return null;
  return (
    <View testID={`import-${relation}`}>
      <Text face="strong">{title}</Text>
      <Text>{`${describeCounts(counts)}. ${effect}`}</Text>
      {shown.map((record, place) => (
        <Text key={place} face="small" tone="muted">
          {describeRecord(record)}
        </Text>
      ))}
      {more}
    </View>
  );
}

function Differing({preview}: {preview: Preview}): ReactElement | null {
  const {shown, more} = useFirstFew(preview.differing, 'records', FIRST_NAMED);
  if (preview.differingCount === 0) return null;
  return (
    <Notice
      tone="caution"
      title={`This version works out ${counted(preview.differingCount, 'record')} differently`}
      text="In the file → by this version. A calculation or a run keeps the file’s figures until you choose on its own screen."
    >
      {shown.map((record, place) => (
        <View key={place}>
          <Text face="smallStrong">{describeRecord(record)}</Text>
          <Changes
            changes={record.differences}
            terms={record.type === 'calculations' ? undefined : RUN_TERMS}
          />
        </View>
      ))}
      {more}
    </Notice>
  );
}

/** What is new, the same and different, and what is wrong with the file. */
export function ImportPreview({preview}: {preview: Preview}): ReactElement {
  const {cover, counts, named, damaged} = preview;
  const isEmpty = GROUPS.every(({relation}) => totalOf(counts[relation]) === 0);
  return (
    <>
      <Text face="small" tone="muted">
        {cover ? describeCover(cover) : 'From the text that was set aside'}
      </Text>
      {cover && cover.leftOut.length > 0 && (
        <Notice
          tone="caution"
          title="This backup was incomplete. It left out:"
          text={describeLeftOut(cover.leftOut)}
        />
      )}
      {damaged > 0 && (
        <Notice
          tone="caution"
          text={`${counted(damaged, 'damaged record')} in the file cannot be imported.`}
        />
      )}
      {isEmpty && <Text>It holds no whole record.</Text>}
      {GROUPS.map(group => (
        <Group
          key={group.relation}
          {...group}
          counts={counts[group.relation]}
          named={named[group.relation]}
        />
      ))}
      <Differing preview={preview} />
    </>
  );
}
