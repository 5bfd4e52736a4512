import { RULE_MODES } from '../../../domain/rules';
import { isListOf, isString } from './validators';

const isRule = rule =>
  isString(rule?.packageName) &&
  isString(rule.appLabel) &&
  RULE_MODES.includes(rule.mode);

const isPerson = person =>
  isString(person?.displayName) && isListOf(person.phoneNumbers, isString);

export const rulesSchema = { isValid: rules => isListOf(rules, isRule) };

export const allowlistSchema = {
  isValid: allowlist =>
    isListOf(allowlist?.people, isPerson) &&
    isListOf(allowlist.words, isString),
};
