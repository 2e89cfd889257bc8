import {registerRootComponent} from 'expo';

import {disableWebScreenReader} from 'dev/preview/disableWebScreenReader';
import {ignoreClickAfterDrag} from 'dev/preview/ignoreClickAfterDrag';
import {Preview} from 'dev/preview/Preview';

disableWebScreenReader();
ignoreClickAfterDrag();
registerRootComponent(Preview);
