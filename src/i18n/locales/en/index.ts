import common from './common.json';
import dataset from './dataset.json';
import guide from './guide.json';
import home from './home.json';
import info from './info.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import station from './station.json';
import submission from './submission.json';
import trip from './trip.json';

export const en = {
  ...common,
  ...dataset,
  ...guide,
  ...home,
  ...info,
  ...saved,
  ...search,
  ...settings,
  ...station,
  ...submission,
  ...trip,
};
