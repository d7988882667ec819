import {z} from 'zod';

export type Model = {
  name: string;
  /** Takes a nozzle and a plan, and its reports get a verdict. */
  isokinetic: boolean;
  /** Offers status, clock and reports only. */
  preliminary: boolean;
  /** Firmware from before this year speaks the legacy variant. */
  legacyBefore?: number;
};

export const MODELS = {
  isoStd: {name: 'Isokinetic sampler, standard', isokinetic: true, preliminary: false},
  isoEvo: {name: 'Isokinetic sampler, evolved', isokinetic: true, preliminary: false},
  isoLite: {name: 'Isokinetic sampler, light', isokinetic: true, preliminary: false},
  velocityProfile: {
    name: 'Velocity-profile sampler',
    isokinetic: true,
    preliminary: false,
    legacyBefore: 2021,
  },
  constFlow: {name: 'Constant-flow sampler', isokinetic: false, preliminary: false},
  autoFlow: {name: 'Automatic-flow sampler', isokinetic: false, preliminary: false},
  flow2: {name: 'Flow sampler 2', isokinetic: false, preliminary: false},
  ambGas: {name: 'Ambient gas sampler', isokinetic: false, preliminary: true},
  ambPm: {name: 'Sequential particulate sampler', isokinetic: false, preliminary: true},
  ambHv: {name: 'Sequential high-volume sampler', isokinetic: false, preliminary: true},
} satisfies Record<string, Model>;

export type ModelId = keyof typeof MODELS;

export const modelIdSchema = z.enum(
  Object.keys(MODELS) as ModelId[],
  'a model that this app does not know',
);

export function modelOf({model}: {model: ModelId}): Model {
  return MODELS[model];
}
