import {fileName} from '../../services/export/fileName';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

export function useShareStatement(name: string): {
  failure?: string;
  share: (statement: string) => void;
} {
  const {sharing} = useServices().device;
  const {failure, run} = useAction();
  return {
    failure,
    share: statement =>
      run('Not shared.', () => sharing.shareText(statement, fileName('deviation', name, 'txt'))),
  };
}
