import type {PluginItem} from '@babel/core';

export function isCompiled(file: string): boolean;
export const plugin: PluginItem;
