import {fail, startSimulator} from './command';

startSimulator().then(console.log, fail);
