import type {InitialState, NavigationState} from '@react-navigation/native';
import type {OpenEditor} from '../services/editor/openEditor';
import type {Routes} from './routes';

/** The screens that bring the user back to a draft. */
export function stateResuming({opened, draft}: OpenEditor): InitialState {
  const params: Routes['Editor'] = {opened, resumed: draft};
  return {index: 1, routes: [{name: 'Tabs'}, {name: 'Editor', params}]};
}

export function hasEditor(state: NavigationState): boolean {
  return state.routes.some(route => route.name === 'Editor');
}
