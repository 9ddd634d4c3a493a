// An inline error, announced when it appears.
import { Children, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';

export default function FieldError({ children }) {
  // Only a browser speaks an alert by itself.
  const words = Children.toArray(children).join('');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(words);
  }, [words]);

  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} tone="error" />
      <AppText role="alert" aria-live="polite" variant="caption" tone="error" grow>
        {children}
      </AppText>
    </Row>
  );
}
