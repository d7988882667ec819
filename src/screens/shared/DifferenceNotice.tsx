import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Failure, Notice} from '../../components/base/Notice';
import {Changes} from '../../components/record/Facts';
import type {Signature} from '../../services/calculation/calculation';
import type {Terms} from '../../services/calculation/factWords';
import type {Change} from '../../services/calculation/history';
import {APP_VERSION} from '../../services/calculation/version';
import {signatureNow} from '../../services/settings/preferences';
import {useServices} from './services';
import {useAction} from './useAction';

type Props = {
  differences: readonly Change[];
  terms?: Terms;
  savedVersion: string;
  onRecalculate: (signature: Signature) => Promise<void>;
};

/** Says where this version would work out something else. The saved figures stay until the user chooses. */
export function DifferenceNotice(props: Props): ReactElement | null {
  const {differences, terms, savedVersion, onRecalculate} = props;
  const {preferences} = useServices().database;
  const {run, busy, failure} = useAction();
  if (differences.length === 0) return null;
  const recalculate = (): void =>
    run('Not changed.', () => onRecalculate(signatureNow(preferences)));
  return (
    <Notice
      tone="caution"
      title="This version would work it out differently"
      text={`The figures shown and shared are the saved ones, from version ${savedVersion}. Version ${APP_VERSION} gives:`}
    >
      <Changes changes={differences} terms={terms} />
      <Button label="Use this version’s figures" disabled={busy} onPress={recalculate} />
      <Failure text={failure} />
    </Notice>
  );
}
