"""Wire formats. The app's types and zod schemas are generated from them through openapi.json.

OpenAPI cannot express a rule that spans fields. Each such rule is a model validator here and a
check in the app; scripts/serverContract.test.ts compares the two.
"""
