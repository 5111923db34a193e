CREATE TABLE "daily_event_counts" (
	"date" date NOT NULL,
	"event_name" text NOT NULL,
	"count" bigint NOT NULL,
	CONSTRAINT "daily_event_counts_date_event_name_pk" PRIMARY KEY("date","event_name")
);
