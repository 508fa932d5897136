import { buildIfStale, WEB_BUILD } from './build';
import { serve } from './serve';

buildIfStale();
void serve(WEB_BUILD, Number(process.env.PORT ?? 8080)).then(({ url }) =>
  console.log(`Listing Photos is at ${url}`),
);
