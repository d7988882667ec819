import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {Button} from '../../../components/base/Button';
import type {StackProps} from '../../../navigation/routes';

const VIEWS = {
  RunTable: {label: 'Table', icon: 'table'},
  RunPoint: {label: 'Point by point', icon: 'calculate'},
} as const;

/** Sets the title, and the button that switches to the run's other view. */
export function useRunHeader(
  title: string,
  id: string,
  other: keyof typeof VIEWS | undefined,
): void {
  const navigation = useNavigation<StackProps<'RunPoint'>['navigation']>();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () =>
        other && (
          <Button
            kind="quiet"
            iconOnly
            {...VIEWS[other]}
            onPress={() => navigation.replace(other, {id})}
          />
        ),
    });
  }, [navigation, title, id, other]);
}
