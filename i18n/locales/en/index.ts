import commands from './commands.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import exporting from './export.json';
import library from './library.json';
import presets from './presets.json';
import profiles from './profiles.json';
import settings from './settings.json';
import stage from './stage.json';

export const en = {
  common,
  commands,
  errors,
  library,
  settings,
  presets,
  profiles,
  editor,
  stage,
  export: exporting,
};
