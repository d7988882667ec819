import {fileName} from '../../services/export/fileName';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

export function useShareStatement({name, createdAt}: {name: string; createdAt: string}): {
  failure?: string;
  share: (statement: string) => void;
} {
  const {sharing} = useServices().device;
  const {failure, run} = useAction();
  return {
    failure,
    share: statement => {
      const file = fileName({kind: 'deviation', name, date: createdAt}, 'txt');
      run('Not shared.', () => sharing.shareText(statement, file));
    },
  };
}
