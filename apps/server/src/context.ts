import { createReaderRunner, type RunWithReader } from './cache/sourceReader';
import type { Dependencies } from './dependencies';
import { createSources, type Sources } from './sources/sources';

/** The injected dependencies, plus the services that the routes share. */
export interface ServerContext extends Dependencies {
  sources: Sources;
  runWithReader: RunWithReader;
}

export function createContext(dependencies: Dependencies): ServerContext {
  return {
    ...dependencies,
    sources: createSources(dependencies),
    runWithReader: createReaderRunner(dependencies),
  };
}
