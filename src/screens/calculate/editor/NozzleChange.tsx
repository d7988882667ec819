import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/base/Button';
import {Text} from '../../../components/base/Text';
import {chosenNozzle} from '../../../services/calculation/results';
import type {DraftStore} from '../../../services/editor/draftStore';
import {mm} from '../../../services/text/numbers';
import {useDraft} from './useDraft';

/** One edited reading can make another nozzle the nearest, so the other steps say it beside Save. */
export function NozzleChange({store}: {store: DraftStore}): ReactElement | null {
  const held = useDraft(store, ({draft}) => draft.nozzle);
  const chosenMm = useDraft(
    store,
    ({state: {results}}) => results && chosenNozzle(results)?.diameterMm,
  );
  if (!held || chosenMm === undefined || chosenMm === held.diameterMm) return null;
  const keep = (): void =>
    store.dispatch({type: 'set', values: {nozzle: {...held, isNearest: undefined}}});
  return (
    <View style={styles.row}>
      <View style={styles.message}>
        <Text face="smallStrong" tone="caution">
          {`Nozzle now ${mm(chosenMm)}`}
        </Text>
      </View>
      <Button kind="quiet" label={`Keep ${mm(held.diameterMm)}`} onPress={keep} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  message: {flex: 1},
});
