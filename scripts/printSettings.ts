// Gradle and Xcode take the settings from here, so all sides read .env alike.
import { parsePhoneSettings } from '../src/config/phoneSettings';
import { readVariables } from './readVariables';

try {
  console.log(JSON.stringify(parsePhoneSettings(readVariables())));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
