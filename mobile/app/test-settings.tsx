import { config } from '@/shared/config';

import { NotFoundPage } from '@/pages/not-found';
import { TestSettingsPage } from '@/pages/test-settings';

export default config.testSettings ? TestSettingsPage : NotFoundPage;
