import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import {doubleTapGuard} from '../src/components/base/doubleTap';

// Two clicks with typing between them are not a double tap.
document.addEventListener('input', () => doubleTapGuard.reset());

const root = document.getElementById('root');
if (root) createRoot(root).render(createElement(App));
