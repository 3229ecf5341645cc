// During `npm install -g <git URL>`, npm links the package's place to its temporary clone, unpacks
// through that link and then deletes the clone. A real folder in the link's place survives that.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

const {
  npm_config_global_prefix: prefix = '',
  npm_package_name: name,
  _PACOTE_NO_PREPARE_: linking,
} = process.env;
const clone = realpathSync('.');
const place = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);

if (
  !linking &&
  basename(clone).startsWith('git-clone') &&
  existsSync(place) &&
  realpathSync(place) === clone
) {
  unlinkSync(place);
  mkdirSync(place);
}
