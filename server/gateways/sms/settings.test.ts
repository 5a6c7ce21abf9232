import { expect, it } from 'vitest'

import { readSettings } from '../../settings'
import { smsSettings } from './settings'

const FORM = '{"Content-Type":"application/x-www-form-urlencoded"}'
const NAMES = 'can name only {to}, {digits}, {national}, {code}, {text}'
const JSON_OR_FORM =
  'must be JSON with each placeholder in quotes, or a form with that content-type'

// prettier-ignore
it.each([
  [{ SMS_URL: 'sms.example' }, 'SMS_URL must start with https:// or http://'],
  [{ SMS_URL: 'https://key:secret@sms.example' }, 'SMS_URL must leave the password to SMS_AUTHORIZATION'],
  [{ SMS_URL: 'https://sms.example?to={phone}' }, `SMS_URL ${NAMES}`],
  [{ SMS_METHOD: 'DELETE' }, 'SMS_METHOD must be POST, PUT or GET'],
  [{ SMS_METHOD: 'get' }, 'SMS_URL must contain {to}, {digits} or {national}'],
  [{ SMS_METHOD: 'GET', SMS_BODY: 'to={to}' }, 'SMS_BODY cannot go with SMS_METHOD=GET'],
  [{ SMS_AUTHORIZATION: 'a\nsecret' }, 'SMS_AUTHORIZATION must be one line of plain text'],
  [{ SMS_HEADERS: 'key: secret' }, 'SMS_HEADERS must be a JSON object of texts, such as {"x-api-key":"abc"}'],
  [{ SMS_HEADERS: '{"a key":"secret"}' }, 'SMS_HEADERS must be a JSON object of texts, such as {"x-api-key":"abc"}'],
  [{ SMS_HEADERS: '{"content-type":"text/xml"}' }, 'SMS_HEADERS must give a content-type of application/json or application/x-www-form-urlencoded'],
  [{ SMS_BODY: '{"to":"{To}","otp":"{code}"}' }, `SMS_BODY ${NAMES}`],
  [{ SMS_BODY: '{"to":"{to}"}' }, 'SMS_BODY must contain {code} or {text}'],
  [{ SMS_BODY: '{"to":"{to}","otp":{code}}' }, `SMS_BODY ${JSON_OR_FORM}`],
  [{ SMS_BODY: 'to={to}&otp={code}' }, `SMS_BODY ${JSON_OR_FORM}`],
  [{ SMS_HEADERS: FORM }, `SMS_BODY ${JSON_OR_FORM}`],
  [{ SMS_TEXT: '{#numeric#} is your code' }, 'SMS_TEXT must contain {code}'],
  [{ SMS_TEXT: '{code} is for {name}' }, 'SMS_TEXT can name only {code}'],
  [{ SMS_SUCCESS: '(ok' }, 'SMS_SUCCESS must be a regular expression'],
  [{ SMS_A_DAY: '0' }, 'SMS_A_DAY must be a whole number from 1 to 100000000']
])('refuses %j at the start', (given, fault) => {
  const read = () => readSettings(smsSettings, { SMS_URL: 'https://sms.example', ...given })
  expect(read).toThrow(new Error(`Fix these settings, or add --demo for a demo:\n  ${fault}`))
})
