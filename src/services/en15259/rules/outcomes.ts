export const PASS = {outcome: 'pass'} as const;
export const NOT_CHECKED = {outcome: 'not-checked'} as const;
export const CORRECTABLE = {outcome: 'fail', correctable: true} as const;
export const UNCORRECTABLE = {outcome: 'fail', correctable: false} as const;
