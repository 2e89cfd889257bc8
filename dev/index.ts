import {registerRootComponent} from 'expo';

import {disableWebScreenReader} from 'dev/preview/disableWebScreenReader';
import {Preview} from 'dev/preview/Preview';

disableWebScreenReader();
registerRootComponent(Preview);
