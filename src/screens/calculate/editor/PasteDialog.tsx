import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Dialog} from '../../../components/base/Dialog';
import {Failure, Notice} from '../../../components/base/Notice';
import {PageContext} from '../../../components/base/pageController';
import {Table} from '../../../components/base/Table';
import {Text} from '../../../components/base/Text';
import {Field} from '../../../components/form/Field';
import {useUnitOnShow} from '../../../components/form/UnitSwitch';
import type {RowForm} from '../../../services/editor/draft';
import type {PasteAnswers} from '../../../services/editor/pastedTable';
import {previewOfPaste} from '../../../services/editor/pastePreview';
import {readPaste, type PasteTarget} from '../../../services/editor/readPaste';
import type {ReadingTexts} from '../../../services/editor/traverseEdits';
import {QUANTITIES} from '../../../services/input/quantities';

/** What was pasted, and into which reading. There is no text where the paste has to be repeated. */
export type Pasted = Pick<PasteTarget, 'position' | 'quantity'> & {text?: string};

type Props = {
  pasted: Pasted;
  count: number;
  rows?: readonly RowForm[];
  onFill: (texts: ReadingTexts) => void;
  onClose: () => void;
};

/** Shows what goes where. Nothing is replaced before Fill. */
export function PasteDialog({pasted, count, rows, onFill, onClose}: Props): ReactElement {
  const [text, setText] = useState(pasted.text ?? '');
  const [answers, setAnswers] = useState<PasteAnswers>({});
  const deltaPUnit = useUnitOnShow(QUANTITIES.deltaPPa);
  const {texts, leftOut, question, refusal} = readPaste(
    text,
    {...pasted, count, deltaPUnit},
    answers,
  );
  const preview = texts && previewOfPaste(texts, rows, deltaPUnit, leftOut);
  return (
    <Dialog
      title="Fill the points"
      text={
        pasted.text === undefined
          ? 'That reading already has a value. Paste again, into this box.'
          : undefined
      }
      onClose={onClose}
      actions={[
        {kind: 'primary', label: 'Fill', disabled: !texts, onPress: () => texts && onFill(texts)},
      ]}
    >
      {/* The page behind is not to scroll to this field. */}
      <PageContext value={undefined}>
        <Field
          multiline
          field="pasted"
          label="Paste readings"
          hint={`Δp alone, or point, Δp and temperature. In ${deltaPUnit}, unless a heading has a unit.`}
          autoFocus={!pasted.text}
          value={text}
          onChange={typed => {
            setText(typed);
            setAnswers({});
          }}
        />
      </PageContext>
      <Failure text={refusal} />
      {question && (
        <Notice icon="question" title={question.text}>
          {question.options.map(({value, label}) => (
            <Button
              key={value}
              label={label}
              onPress={() => setAnswers({...answers, [question.id]: value})}
            />
          ))}
        </Notice>
      )}
      {preview && (
        <>
          <Text face="strong">{preview.summary}</Text>
          {preview.note && <Notice tone="caution" text={preview.note} />}
          <Table testID="paste-preview" columns={preview.columns} rows={preview.rows} />
        </>
      )}
      {Object.keys(answers).length > 0 && (
        <Button kind="quiet" icon="undo" label="Change my answers" onPress={() => setAnswers({})} />
      )}
    </Dialog>
  );
}
