import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';

import { Panel } from '../panel/panel';
import { runCapture } from '../run-capture';

export default defineUnlistedScript(() => {
    if (!Panel.isBusy()) void runCapture();
});
