import { Stack } from './stack';

export type DocumentParamList = {};

export const documentScreens = <Stack.Group>{null}</Stack.Group>;
