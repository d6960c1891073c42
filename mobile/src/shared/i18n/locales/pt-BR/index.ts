import book from './book.json';
import common from './common.json';
import exporting from './export.json';
import faults from './faults.json';
import glossary from './glossary.json';
import inbox from './inbox.json';
import job from './job.json';
import library from './library.json';
import plans from './plans.json';
import settings from './settings.json';
import viewer from './viewer.json';

export default { book, common, export: exporting, faults, glossary, inbox, job, library, plans, settings, viewer };
