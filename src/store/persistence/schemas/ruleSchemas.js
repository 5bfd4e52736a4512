import { INITIAL_ALLOWLIST } from '../../../domain/rules/allowlist';
import { RULE_MODES } from '../../../domain/rules/rules';
import { isListOf, isString } from './validators';

const isRule = rule =>
  isString(rule?.packageName) &&
  isString(rule.appLabel) &&
  RULE_MODES.includes(rule.mode) &&
  (rule.workMode === undefined || RULE_MODES.includes(rule.workMode));

const isPerson = person =>
  isString(person?.displayName) &&
  isListOf(person.phoneNumbers, isString) &&
  (person.contactNames === undefined ||
    isListOf(person.contactNames, isString));

export const rulesSchema = { isValid: rules => isListOf(rules, isRule) };

export const allowlistSchema = {
  isValid: allowlist =>
    isListOf(allowlist?.people, isPerson) &&
    isListOf(allowlist.words, isString) &&
    typeof allowlist.allowsCodes === 'boolean' &&
    typeof allowlist.allowsReminders === 'boolean',
  migrateVersion1: ({ people, words }) => ({
    ...INITIAL_ALLOWLIST,
    people,
    words,
  }),
};
