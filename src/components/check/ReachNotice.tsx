import type {ReactElement} from 'react';
import {reachNote} from '../../services/calculation/positions';
import type {Plan, Section} from '../../services/sampling';
import {Notice} from '../base/Notice';

export function ReachNotice({section, plan}: {section: Section; plan: Plan}): ReactElement | null {
  const note = reachNote(section, plan);
  return note ? <Notice tone="caution" title="The probe is too short" text={note} /> : null;
}
