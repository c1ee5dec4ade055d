CREATE TABLE "deleted_users" (
	"id" uuid PRIMARY KEY NOT NULL
);
