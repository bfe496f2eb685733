-- Creates the login that `npm test` uses by default, unless it exists. For a local server only.
SELECT 'CREATE ROLE emberwatch_test LOGIN CREATEDB PASSWORD ''emberwatch_test'''
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'emberwatch_test') \gexec
