export const DEMO_LOGINS = {
  office: "eva@example.com",
  captain: "pieter@example.com",
  crew: "andrei@example.com",
};
