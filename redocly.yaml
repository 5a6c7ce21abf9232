# Every warning of the recommended rules counts as an error.
extends: [recommended-strict]
rules:
  # The package states no licence.
  info-license: off
  info-license-strict: off
