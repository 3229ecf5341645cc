import { FIFTH_PAGES } from './fifth-pages';
import { FIRST_PAGES } from './first-pages';
import { FOURTH_PAGES } from './fourth-pages';
import { SECOND_PAGES } from './second-pages';
import { THIRD_PAGES } from './third-pages';

export const PAGES = [
  ...FIRST_PAGES,
  ...SECOND_PAGES,
  ...THIRD_PAGES,
  ...FOURTH_PAGES,
  ...FIFTH_PAGES,
];
