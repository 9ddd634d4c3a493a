// A ceiling on what the functions can cost, whoever calls them. It must load before any of them.
import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({ maxInstances: 10 });
