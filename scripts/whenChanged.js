import { createHash } from 'node:crypto';
import fs from 'node:fs';

/** Does `work` unless it has been done for these `files`, as they are now, on this Node. */
export function whenChanged(files, stampFile, work) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of files.sort()) hash.update(file).update(fs.readFileSync(file));
  const stamp = hash.digest('hex');
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === stamp) return;
  work();
  fs.writeFileSync(stampFile, stamp);
}
