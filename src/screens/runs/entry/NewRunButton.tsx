import {useState, type ReactElement} from 'react';
import {Button} from '../../../components/base/Button';
import {Dialog} from '../../../components/base/Dialog';
import type {StackProps} from '../../../navigation/routes';
import type {Calculation} from '../../../services/calculation/calculation';
import {describeMissing} from '../../../services/calculation/figures';
import {draftOf} from '../../../services/editor/draft';
import {missingForRun} from '../../../services/runs/newRun';
import {prepareRun} from '../../../services/runs/store';
import {listed, messageOf} from '../../../services/text/words';
import {useServices} from '../../shared/services';

type Props = Pick<StackProps<'Result'>, 'navigation'> & {calculation: Calculation};

/** Opens a new run's set-up, or says why there can be none. */
export function NewRunButton({calculation, navigation}: Props): ReactElement {
  const {database, runKeepers} = useServices();
  const [obstacle, setObstacle] = useState<{failure?: string}>();
  const close = (): void => setObstacle(undefined);
  const begin = (): void => {
    close();
    prepareRun(database, calculation).then(
      run =>
        run ? navigation.navigate('RunPoint', {id: runKeepers.begin(run).id}) : setObstacle({}),
      error =>
        setObstacle({failure: `The last run’s settings could not be read. ${messageOf(error)}`}),
    );
  };
  const enterMissing = (): void => {
    close();
    navigation.navigate('Editor', {opened: {...draftOf(calculation), step: 'traverse'}});
  };
  return (
    <>
      <Button grow label="New run" onPress={begin} />
      {obstacle &&
        (obstacle.failure ? (
          <Dialog
            title="No run was started"
            failure={obstacle.failure}
            actions={[{label: 'Retry', onPress: begin}]}
            onClose={close}
          />
        ) : (
          <Dialog
            title="A run needs more first"
            text={`Still to enter in this calculation: ${listed(missingForRun(calculation).map(describeMissing))}.`}
            actions={[{kind: 'primary', label: 'Edit the calculation', onPress: enterMissing}]}
            onClose={close}
          />
        ))}
    </>
  );
}
