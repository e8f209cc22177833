export default [
  // The provider's refresh token, encrypted. It is kept only to be revoked when the account is deleted.
  `alter table identities add sealed_grant text`,
];
