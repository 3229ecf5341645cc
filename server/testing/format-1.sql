-- A pg_dump of database format 1. Every later version must open it, so never edit it.
-- Its tokens are student-token, parent-token and deleted-token.
CREATE TABLE public.accounts (
    id text NOT NULL,
    role text NOT NULL,
    email text,
    purchased text NOT NULL
);
CREATE TABLE public.database_format (
    version integer NOT NULL
);
CREATE TABLE public.families (
    id text NOT NULL,
    owner_id text NOT NULL,
    join_code text NOT NULL
);
CREATE TABLE public.identities (
    provider text NOT NULL,
    subject text NOT NULL,
    account_id text NOT NULL,
    apple_grant text,
    apple_client_id text
);
CREATE TABLE public.members (
    student_id text NOT NULL,
    family_id text NOT NULL,
    join_order bigint NOT NULL
);
CREATE SEQUENCE public.members_join_order_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.members_join_order_seq OWNED BY public.members.join_order;
CREATE TABLE public.records (
    account_id text NOT NULL,
    key text NOT NULL,
    received_at bigint NOT NULL,
    body text NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    account_id text
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    expires_at bigint NOT NULL,
    tries integer NOT NULL,
    sent integer NOT NULL,
    last_sent_at bigint NOT NULL
);
ALTER TABLE ONLY public.members ALTER COLUMN join_order SET DEFAULT nextval('public.members_join_order_seq'::regclass);
INSERT INTO public.accounts VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'student', 'student@example.com', 'free');
INSERT INTO public.accounts VALUES ('3fe4dcf4-1fbb-4347-b40d-7a2921bc544a', 'parent', 'parent@example.com', 'family');
INSERT INTO public.database_format VALUES (1);
INSERT INTO public.families VALUES ('9bb08602-c132-4e3f-b99f-fdb9222479a0', '3fe4dcf4-1fbb-4347-b40d-7a2921bc544a', '577YER3Q');
INSERT INTO public.identities VALUES ('apple', 'apple-subject', 'da6317a3-c46f-463f-bf4b-97004b8f3cf9', NULL, NULL);
INSERT INTO public.members VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', '9bb08602-c132-4e3f-b99f-fdb9222479a0', 1);
INSERT INTO public.records VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'preference:timeZone', 1799247600000, '{"kind":"preference","id":"timeZone","updatedAt":1000,"deleted":false,"value":{"timeZone":"America/Chicago"}}');
INSERT INTO public.records VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'subject:bio', 1799247600001, '{"kind":"subject","id":"bio","updatedAt":1000,"deleted":false,"name":"Biology","color":"#336699","difficulty":3,"credits":1}');
INSERT INTO public.records VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'assignment:lab', 1799247600002, '{"kind":"assignment","id":"lab","updatedAt":1000,"deleted":false,"subjectId":"bio","title":"Lab report","dueAt":29988840,"gradeWeightPct":10,"templateId":"essay","source":"manual"}');
INSERT INTO public.records VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'step:write', 1799247600003, '{"kind":"step","id":"write","updatedAt":1000,"deleted":false,"assignmentId":"lab","order":0,"title":"Write up","estMin":30}');
INSERT INTO public.records VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'gradeCategory:tests', 1799247600004, '{"kind":"gradeCategory","id":"tests","updatedAt":1000,"deleted":false,"subjectId":"bio","name":"Tests","weightPct":100}');
INSERT INTO public.records VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'gradeEntry:cells', 1799247600005, '{"kind":"gradeEntry","id":"cells","updatedAt":1000,"deleted":false,"categoryId":"tests","title":"Cells","score":45,"maxScore":50}');
INSERT INTO public.records VALUES ('da6317a3-c46f-463f-bf4b-97004b8f3cf9', 'preference:displayName', 1799247600006, '{"kind":"preference","id":"displayName","updatedAt":1000,"deleted":false,"value":{"displayName":"Eldest"}}');
INSERT INTO public.sessions VALUES ('fLel0L4nRToitOf56bHlYiL-Do4VsnpKiaKScM4vyvU', 'da6317a3-c46f-463f-bf4b-97004b8f3cf9');
INSERT INTO public.sessions VALUES ('y3X83TJFrRyLbom5CWRTSCrZiwE4b9qtEIzIWNQBsYY', '3fe4dcf4-1fbb-4347-b40d-7a2921bc544a');
INSERT INTO public.sessions VALUES ('UITNOsgRNPg68emqFw9T6z6jrGG2WRA57vqKY4upDyU', NULL);
INSERT INTO public.sign_in_codes VALUES ('new@example.com', 'MknOcM3j3bNJ9HH8qChLjMVJlY5A5WW7yvInCw7ysEw', 1799248200000, 0, 1, 1799247600000);
SELECT pg_catalog.setval('public.members_join_order_seq', 1, true);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.families
    ADD CONSTRAINT families_join_code_key UNIQUE (join_code);
ALTER TABLE ONLY public.families
    ADD CONSTRAINT families_owner_id_key UNIQUE (owner_id);
ALTER TABLE ONLY public.families
    ADD CONSTRAINT families_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (provider, subject);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (student_id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (account_id, key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
CREATE INDEX identities_account_id_idx ON public.identities USING btree (account_id);
CREATE INDEX members_family_id_idx ON public.members USING btree (family_id);
CREATE UNIQUE INDEX records_account_id_received_at_idx ON public.records USING btree (account_id, received_at);
CREATE INDEX sessions_account_id_idx ON public.sessions USING btree (account_id);
CREATE INDEX sign_in_codes_last_sent_at_idx ON public.sign_in_codes USING btree (last_sent_at);
ALTER TABLE ONLY public.families
    ADD CONSTRAINT families_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_family_id_fkey FOREIGN KEY (family_id) REFERENCES public.families(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_student_id_fkey FOREIGN KEY (student_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE SET NULL;
