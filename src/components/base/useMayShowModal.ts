import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

/** A Modal that is unmounted does not report when it has gone. Without animation it takes a frame or two. */
const DISMISSAL_MS = 150;

let dismissal: Promise<void> = Promise.resolve();

/** Whether a Modal may be shown yet. iOS can freeze if one appears while another is being dismissed. */
export function useMayShowModal(): boolean {
  const [mayShow, setMayShow] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    dismissal.then(() => setMayShow(true));
    return () => {
      dismissal = new Promise(resolve => setTimeout(resolve, DISMISSAL_MS));
    };
  }, []);
  return mayShow;
}
