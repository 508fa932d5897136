import { registerApp } from '@/app/registerApp';
import { openServices } from '@/services';

registerApp(openServices);
