// Usage: npm run generate:privacy
import fs from 'node:fs';
import {renderPrivacyPage} from './renderPrivacyPage';

fs.writeFileSync('docs/generated/privacy.html', renderPrivacyPage());
