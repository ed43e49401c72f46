export { BackLink } from './BackLink';
export { column } from './column';
export { Screen } from './Screen';
export { ScreenFrame } from './ScreenFrame';
export { ScreenTitle } from './ScreenTitle';
