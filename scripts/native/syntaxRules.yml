# The parser marks unexpected text with an ERROR node, and a missing token with an empty node.
id: swift-syntax
language: swift
severity: error
message: Invalid Swift syntax.
rule:
  any:
    - kind: ERROR
    - { kind: source_file, has: { regex: '^$', stopBy: end } }
---
id: kotlin-syntax
language: kotlin
severity: error
message: Invalid Kotlin syntax.
rule:
  any:
    - kind: ERROR
    - { kind: source_file, has: { regex: '^$', stopBy: end } }
