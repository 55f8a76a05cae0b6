import { startExportServer } from './exportServer';

startExportServer(Number(process.argv[2]));
