export { exportApp as default } from '@dev/preview/exported-app';
