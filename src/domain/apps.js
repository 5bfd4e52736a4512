/** An app is a package in a profile. Takes a post, record, event or rule. */
export const getAppId = ({ packageName, isWorkProfile }) =>
  isWorkProfile ? `${packageName}:work` : packageName;

export const formatAppLabel = ({ appLabel, isWorkProfile }) =>
  isWorkProfile ? `${appLabel} (work)` : appLabel;
