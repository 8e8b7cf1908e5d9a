import * as backup from './backup';
import * as common from './common';
import * as entries from './entries';
import * as garage from './garage';
import * as ownership from './ownership';
import * as range from './range';
import * as settings from './settings';
import * as statistics from './statistics';
import * as transfer from './transfer';

export const de = {
  ...backup,
  ...common,
  ...entries,
  ...garage,
  ...ownership,
  ...range,
  ...settings,
  ...statistics,
  ...transfer,
};
