import {registerRootComponent} from 'expo';

import {Preview} from 'dev/preview/Preview';

registerRootComponent(Preview);
