import common from './common.json';
import feed from './feed.json';
import guide from './guide.json';
import home from './home.json';
import info from './info.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import station from './station.json';
import submission from './submission.json';
import trip from './trip.json';
import vehicle from './vehicle.json';

export const en = {
  ...common,
  ...feed,
  ...guide,
  ...home,
  ...info,
  ...saved,
  ...search,
  ...settings,
  ...station,
  ...submission,
  ...trip,
  ...vehicle,
};
