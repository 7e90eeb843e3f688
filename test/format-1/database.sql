SELECT pg_catalog.set_config('search_path', '', false);
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
COMMENT ON EXTENSION pg_trgm IS 'text similarity measurement and index searching based on trigrams';
CREATE DOMAIN public.record_id AS text COLLATE pg_catalog."C";
CREATE TABLE public.access_chips (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    code text NOT NULL,
    holder_id public.record_id,
    site_ids text[] NOT NULL,
    status text NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT access_chips_status_check CHECK ((status = ANY (ARRAY['active'::text, 'lost'::text, 'revoked'::text])))
);
CREATE TABLE public.accounts (
    id public.record_id NOT NULL,
    email text NOT NULL,
    password_hash text
);
CREATE TABLE public.alert_entries (
    org_id public.record_id NOT NULL,
    id bigint NOT NULL,
    alert_id public.record_id NOT NULL,
    action text NOT NULL,
    user_id public.record_id,
    note text,
    at timestamp with time zone NOT NULL,
    CONSTRAINT alert_entries_action_check CHECK ((action = ANY (ARRAY['raised'::text, 'repeated'::text, 'escalated'::text, 'acknowledged'::text, 'resolved'::text])))
);
ALTER TABLE public.alert_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.alert_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.alerts (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    type text NOT NULL,
    shift_id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    guard_id public.record_id,
    status text NOT NULL,
    since timestamp with time zone NOT NULL,
    round_index integer,
    escalates_at timestamp with time zone,
    acknowledged_by public.record_id,
    resolved_by public.record_id,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT alerts_status_check CHECK ((status = ANY (ARRAY['open'::text, 'acknowledged'::text, 'resolved'::text])))
);
CREATE TABLE public.assets (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    name text NOT NULL,
    serial text NOT NULL,
    condition text NOT NULL,
    archived boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
CREATE TABLE public.audit_entries (
    org_id public.record_id NOT NULL,
    id bigint NOT NULL,
    user_id public.record_id,
    action public.record_id NOT NULL,
    entity public.record_id NOT NULL,
    entity_id public.record_id NOT NULL,
    changes jsonb,
    at timestamp with time zone NOT NULL
);
ALTER TABLE public.audit_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.checkpoints (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    name text NOT NULL,
    nfc_uid text,
    qr_value text,
    lat double precision,
    lng double precision,
    tolerance_m integer NOT NULL,
    archived boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
CREATE TABLE public.clients (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    name text NOT NULL,
    contact_note text NOT NULL,
    archived boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
CREATE TABLE public.devices (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    label text NOT NULL,
    platform text NOT NULL,
    push_id text,
    assigned_to public.record_id,
    session_id public.record_id,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
CREATE TABLE public.event_counters (
    org_id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    last_number integer NOT NULL
);
CREATE TABLE public.event_timeline_entries (
    org_id public.record_id NOT NULL,
    event_id public.record_id NOT NULL,
    id bigint NOT NULL,
    action text NOT NULL,
    user_id public.record_id NOT NULL,
    note text,
    lat double precision,
    lng double precision,
    at timestamp with time zone NOT NULL,
    CONSTRAINT event_timeline_entries_action_check CHECK ((action = ANY (ARRAY['acknowledge'::text, 'annotate'::text, 'close'::text, 'checkOut'::text])))
);
ALTER TABLE public.event_timeline_entries ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.event_timeline_entries_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.events (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    shift_id public.record_id,
    reporter_id public.record_id NOT NULL,
    number integer NOT NULL,
    type text NOT NULL,
    category text NOT NULL,
    severity integer NOT NULL,
    is_urgent boolean NOT NULL,
    text text NOT NULL,
    visitor_name text,
    checked_out_at timestamp with time zone,
    photo_keys text[] NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    flags text[] NOT NULL,
    status text NOT NULL,
    handled_by public.record_id,
    acknowledged_at timestamp with time zone,
    closed_at timestamp with time zone,
    escalated_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    synced_at timestamp with time zone NOT NULL,
    CONSTRAINT events_severity_check CHECK (((severity >= 1) AND (severity <= 3))),
    CONSTRAINT events_status_check CHECK ((status = ANY (ARRAY['open'::text, 'acknowledged'::text, 'closed'::text]))),
    CONSTRAINT events_type_check CHECK ((type = ANY (ARRAY['incident'::text, 'visit'::text, 'intervention'::text, 'alarm'::text])))
);
CREATE TABLE public.instruction_confirmations (
    org_id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    guard_id public.record_id NOT NULL,
    instructions_version integer NOT NULL,
    confirmed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.messages (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    sequence_number bigint NOT NULL,
    shift_id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    guard_id public.record_id NOT NULL,
    sender_id public.record_id NOT NULL,
    is_from_guard boolean NOT NULL,
    body text NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone,
    lat double precision,
    lng double precision
);
ALTER TABLE public.messages ALTER COLUMN sequence_number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.messages_sequence_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.operation_receipts (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    payload_hash text NOT NULL
);
CREATE TABLE public.organisations (
    id public.record_id NOT NULL,
    name text NOT NULL,
    languages text[] NOT NULL,
    modules text[] NOT NULL,
    event_categories text[] NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.passes (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    shift_id public.record_id NOT NULL,
    checkpoint_id public.record_id NOT NULL,
    scanned_at timestamp with time zone NOT NULL,
    synced_at timestamp with time zone NOT NULL,
    method text NOT NULL,
    reason text,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    distance_m double precision,
    tolerance_m integer NOT NULL,
    round_index integer,
    state text,
    flags text[] NOT NULL,
    payload_hash text NOT NULL
);
CREATE TABLE public.password_codes (
    code_hash public.record_id NOT NULL,
    account_id public.record_id NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rejected_operations (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    user_id public.record_id NOT NULL,
    shift_id public.record_id,
    site_id public.record_id,
    type text,
    content text NOT NULL,
    code text NOT NULL,
    message text NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.report_shares (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    client_id public.record_id NOT NULL,
    client_name text NOT NULL,
    type text NOT NULL,
    site_ids text[] NOT NULL,
    site_names text[] NOT NULL,
    "from" date NOT NULL,
    "to" date NOT NULL,
    include_guard_names boolean NOT NULL,
    verification_code public.record_id NOT NULL,
    pdf_hash public.record_id NOT NULL,
    created_by public.record_id NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
CREATE TABLE public.retention_policies (
    org_id public.record_id NOT NULL,
    coordinate_months integer,
    visitor_name_months integer,
    event_months integer,
    version integer NOT NULL,
    CONSTRAINT retention_policies_coordinate_months_check CHECK ((coordinate_months > 0)),
    CONSTRAINT retention_policies_event_months_check CHECK ((event_months > 0)),
    CONSTRAINT retention_policies_visitor_name_months_check CHECK ((visitor_name_months > 0))
);
CREATE TABLE public.route_versions (
    org_id public.record_id NOT NULL,
    route_id public.record_id NOT NULL,
    version integer NOT NULL,
    plan jsonb NOT NULL
);
CREATE TABLE public.routes (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    name text NOT NULL,
    checkpoint_ids text[] NOT NULL,
    max_minutes integer NOT NULL,
    repeat_every_minutes integer,
    archived boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
CREATE TABLE public.session_tokens (
    token_hash public.record_id NOT NULL,
    session_id public.record_id NOT NULL,
    type text NOT NULL,
    generation integer NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT session_tokens_type_check CHECK ((type = ANY (ARRAY['access'::text, 'refresh'::text])))
);
CREATE TABLE public.sessions (
    id public.record_id NOT NULL,
    account_id public.record_id NOT NULL,
    generation integer NOT NULL
);
CREATE TABLE public.shifts (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    route_id public.record_id,
    route_version integer,
    guard_id public.record_id,
    series_id public.record_id,
    planned_start timestamp with time zone NOT NULL,
    planned_end timestamp with time zone NOT NULL,
    actual_start timestamp with time zone,
    actual_end timestamp with time zone,
    is_start_corrected boolean DEFAULT false NOT NULL,
    is_end_corrected boolean DEFAULT false NOT NULL,
    status text DEFAULT 'planned'::text NOT NULL,
    flags text[] DEFAULT '{}'::text[] NOT NULL,
    cancelled_at timestamp with time zone,
    start_lat double precision,
    start_lng double precision,
    end_lat double precision,
    end_lng double precision,
    late_start_reason text,
    cancel_reason text,
    correction_reason text,
    handover_note text,
    last_record_at timestamp with time zone,
    last_synced_at timestamp with time zone,
    last_lat double precision,
    last_lng double precision,
    last_position_at timestamp with time zone,
    pass_grid text DEFAULT ''::text NOT NULL,
    flagged_count integer DEFAULT 0 NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
)
WITH (fillfactor='80');
CREATE TABLE public.sites (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    client_id public.record_id,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    timezone text NOT NULL,
    allow_manual_pass boolean DEFAULT false NOT NULL,
    contract_target_percent integer,
    welfare_check_minutes integer,
    emergency_phone text,
    instructions text DEFAULT ''::text NOT NULL,
    contacts jsonb[] DEFAULT '{}'::jsonb[] NOT NULL,
    instructions_version integer DEFAULT 1 NOT NULL,
    archived boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);
CREATE TABLE public.users (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    auth_id public.record_id NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    site_ids text[] NOT NULL,
    client_id public.record_id,
    phone text,
    language text NOT NULL,
    active boolean DEFAULT true NOT NULL,
    invitation_status text NOT NULL,
    last_contact_at timestamp with time zone,
    erased_at timestamp with time zone,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['guard'::text, 'supervisor'::text, 'admin'::text, 'client'::text])))
);
CREATE VIEW public.shift_details AS
 SELECT shifts.org_id,
    shifts.id,
    shifts.site_id,
    shifts.route_id,
    shifts.route_version,
    shifts.guard_id,
    shifts.series_id,
    shifts.planned_start,
    shifts.planned_end,
    shifts.actual_start,
    shifts.actual_end,
    shifts.is_start_corrected,
    shifts.is_end_corrected,
    shifts.status,
    shifts.flags,
    shifts.cancelled_at,
    shifts.start_lat,
    shifts.start_lng,
    shifts.end_lat,
    shifts.end_lng,
    shifts.late_start_reason,
    shifts.cancel_reason,
    shifts.correction_reason,
    shifts.handover_note,
    shifts.last_record_at,
    shifts.last_synced_at,
    shifts.last_lat,
    shifts.last_lng,
    shifts.last_position_at,
    shifts.pass_grid,
    shifts.flagged_count,
    shifts.version,
    shifts.created_at,
    shifts.deleted_at,
    (shifts.xmin)::text AS row_version,
    sites.name AS site_name,
    sites.timezone,
    sites.allow_manual_pass,
    routes.name AS route_name,
    route_versions.plan AS route_plan,
    users.name AS guard_name,
    users.phone AS guard_phone,
    GREATEST(shifts.last_synced_at, users.last_contact_at) AS last_contact_at
   FROM ((((public.shifts
     LEFT JOIN public.sites ON ((((sites.org_id)::text = (shifts.org_id)::text) AND ((sites.id)::text = (shifts.site_id)::text))))
     LEFT JOIN public.routes ON ((((routes.org_id)::text = (shifts.org_id)::text) AND ((routes.id)::text = (shifts.route_id)::text))))
     LEFT JOIN public.route_versions ON ((((route_versions.org_id)::text = (shifts.org_id)::text) AND ((route_versions.route_id)::text = (shifts.route_id)::text) AND (route_versions.version = COALESCE(shifts.route_version, routes.version)))))
     LEFT JOIN public.users ON ((((users.org_id)::text = (shifts.org_id)::text) AND ((users.id)::text = (shifts.guard_id)::text))));
CREATE TABLE public.sos_signals (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    alert_id public.record_id NOT NULL,
    occurred_at timestamp with time zone NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    acknowledged_by public.record_id
);
CREATE TABLE public.stored_photos (
    org_id public.record_id NOT NULL,
    key text NOT NULL,
    upload_hash text NOT NULL
);
CREATE TABLE public.tasks (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    site_id public.record_id NOT NULL,
    assignee_id public.record_id NOT NULL,
    title text NOT NULL,
    detail text DEFAULT ''::text NOT NULL,
    due_at timestamp with time zone,
    status text NOT NULL,
    shift_id public.record_id,
    note text,
    photo_key text,
    completed_at timestamp with time zone,
    lat double precision,
    lng double precision,
    is_result_outdated boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT tasks_status_check CHECK ((status = ANY (ARRAY['assigned'::text, 'done'::text, 'declined'::text])))
);
CREATE TABLE public.throttle_counters (
    key_hash public.record_id NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.welfare_checks (
    org_id public.record_id NOT NULL,
    id public.record_id NOT NULL,
    shift_id public.record_id NOT NULL,
    occurred_at timestamp with time zone NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision
);
INSERT INTO public.access_chips VALUES ('D9BhxyIIgpZy4R1CERhl-', 'G6ZWD0hGEy5CJIik6LZ6E', '11d9fb9f-653b-4392-9b3f-7f16f74f2602', 'ocHnX5CseoZISZ4qkylKX', '{PD5AGl_w4sxqBiLdsio8z}', 'active', 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.accounts VALUES ('IOzTS98ivyWE7Vklnoj2U', '6c4dc10c-a66e@example.com', '$argon2id$v=19$m=19456,t=2,p=1$ayJHaz4SNFiEuWgYH2+Log$XMz1TRVWTLcMXsWwVQpkjwwVDy+1+q/yeq78Mc7IJsE');
INSERT INTO public.accounts VALUES ('IW10oAyR2WFlAO0sy1s8f', 'd2ff69de-fc28@example.com', '$argon2id$v=19$m=19456,t=2,p=1$ayJHaz4SNFiEuWgYH2+Log$XMz1TRVWTLcMXsWwVQpkjwwVDy+1+q/yeq78Mc7IJsE');
INSERT INTO public.accounts VALUES ('dry-igU66Fa8tnxKKy30p', 'ba511891-9de0@example.com', '$argon2id$v=19$m=19456,t=2,p=1$ayJHaz4SNFiEuWgYH2+Log$XMz1TRVWTLcMXsWwVQpkjwwVDy+1+q/yeq78Mc7IJsE');
INSERT INTO public.accounts VALUES ('xCNC5FxO6-0JBNfBaN5nF', 'c61a14d0-a6ff@example.com', '$argon2id$v=19$m=19456,t=2,p=1$ayJHaz4SNFiEuWgYH2+Log$XMz1TRVWTLcMXsWwVQpkjwwVDy+1+q/yeq78Mc7IJsE');
INSERT INTO public.accounts VALUES ('qQrzYaN4LAxRDpBc6Ljvm', 'b5cf3fcb-9ca8@example.com', '$argon2id$v=19$m=19456,t=2,p=1$ayJHaz4SNFiEuWgYH2+Log$XMz1TRVWTLcMXsWwVQpkjwwVDy+1+q/yeq78Mc7IJsE');
INSERT INTO public.alert_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 1, 'mqVqieoGo5OoFazurTMiP', 'raised', 'ocHnX5CseoZISZ4qkylKX', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.alerts VALUES ('D9BhxyIIgpZy4R1CERhl-', 'mqVqieoGo5OoFazurTMiP', 'sos', 'AO-Sac3SE6UohfQhcKYK0', 'PD5AGl_w4sxqBiLdsio8z', 'ocHnX5CseoZISZ4qkylKX', 'open', '2027-01-07 18:00:00+00', NULL, '2027-01-07 18:05:00+00', NULL, NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.assets VALUES ('D9BhxyIIgpZy4R1CERhl-', 'eGvKWJAYZeXHgZoqma_-0', 'PD5AGl_w4sxqBiLdsio8z', 'Master key', '', '', false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 1, NULL, 'create', 'organisation', 'D9BhxyIIgpZy4R1CERhl-', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 2, NULL, 'create', 'user', '5w3HqIrIqStk4LsxbAMMI', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 3, '5w3HqIrIqStk4LsxbAMMI', 'create', 'client', 'jOtole6ztf37elFzLUcSp', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 4, '5w3HqIrIqStk4LsxbAMMI', 'create', 'site', 'PD5AGl_w4sxqBiLdsio8z', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 5, '5w3HqIrIqStk4LsxbAMMI', 'create', 'checkpoint', 'xLgTP4RIICvvd_NXIhyt1', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 6, '5w3HqIrIqStk4LsxbAMMI', 'create', 'checkpoint', '96w6Y2e1uWKMS-i_BNRUU', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 7, '5w3HqIrIqStk4LsxbAMMI', 'create', 'checkpoint', 'CHBrY3n9uY2na6ywXyzan', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 8, '5w3HqIrIqStk4LsxbAMMI', 'create', 'route', 'rWps11IQLwD8LhWYEw6eM', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 9, '5w3HqIrIqStk4LsxbAMMI', 'create', 'user', 'ocHnX5CseoZISZ4qkylKX', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 10, '5w3HqIrIqStk4LsxbAMMI', 'create', 'user', 'CafFCpM9pUU-8NpfP_KFh', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 11, '5w3HqIrIqStk4LsxbAMMI', 'create', 'shift', 'AO-Sac3SE6UohfQhcKYK0', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 12, '5w3HqIrIqStk4LsxbAMMI', 'update', 'user', 'ocHnX5CseoZISZ4qkylKX', '{"siteIds": {"to": ["PD5AGl_w4sxqBiLdsio8z"], "from": []}}', '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 13, 'ocHnX5CseoZISZ4qkylKX', 'start', 'shift', 'AO-Sac3SE6UohfQhcKYK0', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 14, 'ocHnX5CseoZISZ4qkylKX', 'create', 'event', '798e5e71-6bb2-4077-b565-45f1cfcd8e79', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 15, 'ocHnX5CseoZISZ4qkylKX', 'upload', 'event', '798e5e71-6bb2-4077-b565-45f1cfcd8e79', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 16, '5w3HqIrIqStk4LsxbAMMI', 'create', 'user', '--DVh_mfi16Dug2DIOwgF', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 17, 'ocHnX5CseoZISZ4qkylKX', 'create', 'pass', 'c4c7f2a8-17b2-4c63-b278-4fc37d727692', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 18, 'ocHnX5CseoZISZ4qkylKX', 'create', 'event', '1a753a7a-2e32-49eb-9311-58b676505298', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 19, 'ocHnX5CseoZISZ4qkylKX', 'create', 'message', 'a8d1326b-933c-4384-bd72-5ede54a223dd', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 20, 'ocHnX5CseoZISZ4qkylKX', 'create', 'alert', 'mqVqieoGo5OoFazurTMiP', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 21, '5w3HqIrIqStk4LsxbAMMI', 'create', 'task', 'SugLoIZUhaPZjGycYROCx', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 22, '5w3HqIrIqStk4LsxbAMMI', 'create', 'asset', 'eGvKWJAYZeXHgZoqma_-0', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 23, '5w3HqIrIqStk4LsxbAMMI', 'create', 'accessChip', 'G6ZWD0hGEy5CJIik6LZ6E', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 24, 'ocHnX5CseoZISZ4qkylKX', 'create', 'device', 'Yb-TSWl5md55pziuXAuo3', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 25, '5w3HqIrIqStk4LsxbAMMI', 'create', 'reportShare', 'zVlzBiYxX4rxaxsaw4tQW', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 26, '5w3HqIrIqStk4LsxbAMMI', 'create', 'user', 'KOYvqs7X-Q77L7-cagZM4', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 27, '5w3HqIrIqStk4LsxbAMMI', 'create', 'shift', 'KtbQO68GO2hbTjoUKc9qe', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 28, 'KOYvqs7X-Q77L7-cagZM4', 'start', 'shift', 'KtbQO68GO2hbTjoUKc9qe', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 29, 'KOYvqs7X-Q77L7-cagZM4', 'create', 'pass', '30bbf879-4958-49be-85e0-8f9fbd254f1b', NULL, '2027-01-07 18:00:00+00');
INSERT INTO public.checkpoints VALUES ('D9BhxyIIgpZy4R1CERhl-', 'xLgTP4RIICvvd_NXIhyt1', 'PD5AGl_w4sxqBiLdsio8z', 'North gate', '046509460BE64D', 'fad64fc1-358f-4210-828f-c3342010a508', 52.52, 13.405, 50, false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.checkpoints VALUES ('D9BhxyIIgpZy4R1CERhl-', '96w6Y2e1uWKMS-i_BNRUU', 'PD5AGl_w4sxqBiLdsio8z', 'Loading dock', '047572569423FE', '061de27e-cf07-4a28-92aa-2f7f5b282b74', 52.52, 13.405, 50, false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.checkpoints VALUES ('D9BhxyIIgpZy4R1CERhl-', 'CHBrY3n9uY2na6ywXyzan', 'PD5AGl_w4sxqBiLdsio8z', 'Server room', '04A67248E60B82', 'bf8577ba-652c-4cc9-be43-80ce38c87b16', 52.52, 13.405, 50, false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.clients VALUES ('D9BhxyIIgpZy4R1CERhl-', 'jOtole6ztf37elFzLUcSp', 'Hanse Logistics', '', false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.devices VALUES ('D9BhxyIIgpZy4R1CERhl-', 'Yb-TSWl5md55pziuXAuo3', 'Gatehouse phone', 'android', '8452f47b-809d-44f4-b8bb-12bbfd992a85', 'ocHnX5CseoZISZ4qkylKX', '4Took3A3vlIlg_v-Ga_pu', 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.event_counters VALUES ('D9BhxyIIgpZy4R1CERhl-', 'PD5AGl_w4sxqBiLdsio8z', 2);
INSERT INTO public.events VALUES ('D9BhxyIIgpZy4R1CERhl-', '798e5e71-6bb2-4077-b565-45f1cfcd8e79', 'PD5AGl_w4sxqBiLdsio8z', 'AO-Sac3SE6UohfQhcKYK0', 'ocHnX5CseoZISZ4qkylKX', 1, 'incident', 'other', 3, true, 'Gate left open', NULL, NULL, '{org/D9BhxyIIgpZy4R1CERhl-/events/798e5e71-6bb2-4077-b565-45f1cfcd8e79/1.jpg}', NULL, NULL, NULL, '{no_location}', 'open', NULL, NULL, NULL, NULL, '2027-01-07 18:02:00+00', '2027-01-07 18:00:00+00');
INSERT INTO public.events VALUES ('D9BhxyIIgpZy4R1CERhl-', '1a753a7a-2e32-49eb-9311-58b676505298', 'PD5AGl_w4sxqBiLdsio8z', 'AO-Sac3SE6UohfQhcKYK0', 'ocHnX5CseoZISZ4qkylKX', 2, 'visit', 'other', 1, false, 'Delivery', 'Vera Visitor', NULL, '{}', NULL, NULL, NULL, '{no_location}', 'closed', NULL, NULL, NULL, NULL, '2027-01-07 18:02:00+00', '2027-01-07 18:00:00+00');
INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-07T23:35:58.554Z');
INSERT INTO public.kysely_migration VALUES ('002-patrol', '2027-01-07T23:35:58.610Z');
INSERT INTO public.kysely_migration VALUES ('003-events', '2027-01-07T23:35:58.685Z');
INSERT INTO public.kysely_migration VALUES ('004-tasks', '2027-01-07T23:35:58.720Z');
INSERT INTO public.kysely_migration VALUES ('005-devices', '2027-01-07T23:35:58.753Z');
INSERT INTO public.kysely_migration VALUES ('006-messages', '2027-01-07T23:35:58.787Z');
INSERT INTO public.kysely_migration VALUES ('007-safety', '2027-01-07T23:35:58.880Z');
INSERT INTO public.kysely_migration VALUES ('008-inventory', '2027-01-07T23:35:58.908Z');
INSERT INTO public.kysely_migration VALUES ('009-report-shares', '2027-01-07T23:35:58.939Z');
INSERT INTO public.kysely_migration VALUES ('010-privacy', '2027-01-07T23:35:58.959Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('D9BhxyIIgpZy4R1CERhl-', 'a8d1326b-933c-4384-bd72-5ede54a223dd', 1, 'AO-Sac3SE6UohfQhcKYK0', 'PD5AGl_w4sxqBiLdsio8z', 'ocHnX5CseoZISZ4qkylKX', 'ocHnX5CseoZISZ4qkylKX', true, 'All quiet', '2027-01-07 18:00:00+00', NULL, NULL, NULL);
INSERT INTO public.operation_receipts VALUES ('D9BhxyIIgpZy4R1CERhl-', 'c1ca5e9c-0582-4bb7-b349-2d9626fb03da', '78LoWAse24o_S-oy_F5Omup9wooCN_i3h-hSpZ7GEwQ');
INSERT INTO public.operation_receipts VALUES ('D9BhxyIIgpZy4R1CERhl-', '798e5e71-6bb2-4077-b565-45f1cfcd8e79', 'Ci7vi8QjC3iPOSw_72AveZTE80Ez6avdPunKUJbU-CM');
INSERT INTO public.operation_receipts VALUES ('D9BhxyIIgpZy4R1CERhl-', '1a753a7a-2e32-49eb-9311-58b676505298', '21fwyLq4_Z_lz8GO_ax60Jdn_kJyaAgU7GtfKKcGiZQ');
INSERT INTO public.operation_receipts VALUES ('D9BhxyIIgpZy4R1CERhl-', 'a8d1326b-933c-4384-bd72-5ede54a223dd', 'aT5EdN_YHN2Kct1mJdjaioQJSJWuj-gSIA_WjhbQI8U');
INSERT INTO public.operation_receipts VALUES ('D9BhxyIIgpZy4R1CERhl-', '7ed1ff95-7739-47d6-a08e-26c50715f5bc', 'yGqa_-wCJonPgLZ7ymcJ7Bi9vHCk1YLyKOUDEuOxjnc');
INSERT INTO public.operation_receipts VALUES ('D9BhxyIIgpZy4R1CERhl-', '1db04b84-b40e-4eff-aa67-d7b2db9df326', '2uVzHLTZMYxsvhbjeqt1gW8GsdzF0GjcLGhrWhKL9qM');
INSERT INTO public.organisations VALUES ('D9BhxyIIgpZy4R1CERhl-', 'Nordwacht', '{en,de}', '{visitors,tasks,messages,assets,accessChips}', '{alarm,intrusion,damage,fire,medical,technical,other}', 1, '2027-01-07 18:00:00+00');
INSERT INTO public.passes VALUES ('D9BhxyIIgpZy4R1CERhl-', 'c4c7f2a8-17b2-4c63-b278-4fc37d727692', 'AO-Sac3SE6UohfQhcKYK0', 'xLgTP4RIICvvd_NXIhyt1', '2027-01-07 18:01:00+00', '2027-01-07 18:00:00+00', 'qr', NULL, 52.52, 13.405, NULL, 0, 50, 0, 'passed', '{}', '44XF7OnhZwqGiBDRL15kTKp5wIR8noatH2XCuc1pgwY');
INSERT INTO public.passes VALUES ('D9BhxyIIgpZy4R1CERhl-', '30bbf879-4958-49be-85e0-8f9fbd254f1b', 'KtbQO68GO2hbTjoUKc9qe', 'xLgTP4RIICvvd_NXIhyt1', '2027-01-07 18:00:00+00', '2027-01-07 18:00:00+00', 'qr', NULL, 52.52, 13.405, 8, 0, 50, 0, 'passed', '{}', 'NJ0PVaa9EMQT5I1Knba3q-XR6lp7FUToUdiLsI08gpo');
INSERT INTO public.password_codes VALUES ('MyZN1VibGo-mFDLqKIAVtlnhxWgFfLlMV528Eris078', 'IOzTS98ivyWE7Vklnoj2U', '2027-01-10 18:00:00+00');
INSERT INTO public.rejected_operations VALUES ('D9BhxyIIgpZy4R1CERhl-', 'wDv3fvvUD7406QJJXLluQXfry8NQQKUS56PX_HO45Xo', 'ocHnX5CseoZISZ4qkylKX', 'AO-Sac3SE6UohfQhcKYK0', 'PD5AGl_w4sxqBiLdsio8z', NULL, '{"id":"28a0bbc7-46c3-45c7-9b53-4825eb9e75e0","type":"unknownType","payload":{"shiftId":"AO-Sac3SE6UohfQhcKYK0","occurredAt":"2027-01-07T18:00:00.000Z"}}', 'unknown_operation', 'operation type "unknownType" is unknown', '2027-01-07 18:00:00+00');
INSERT INTO public.report_shares VALUES ('D9BhxyIIgpZy4R1CERhl-', 'zVlzBiYxX4rxaxsaw4tQW', 'jOtole6ztf37elFzLUcSp', 'Hanse Logistics', 'attendance', '{PD5AGl_w4sxqBiLdsio8z}', '{"Harbour depot"}', '2027-01-06', '2027-01-08', false, 'RmW_6SgIXtqd0wc65OZ7a', '7c699a93ff6ffbe3f76cab721001cce8751b84f7eecc95e55e8cb053c1fb8d06', '5w3HqIrIqStk4LsxbAMMI', 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.route_versions VALUES ('D9BhxyIIgpZy4R1CERhl-', 'rWps11IQLwD8LhWYEw6eM', 1, '{"version": 1, "maxMinutes": 60, "checkpointIds": ["xLgTP4RIICvvd_NXIhyt1", "96w6Y2e1uWKMS-i_BNRUU", "CHBrY3n9uY2na6ywXyzan"], "repeatEveryMinutes": null}');
INSERT INTO public.routes VALUES ('D9BhxyIIgpZy4R1CERhl-', 'rWps11IQLwD8LhWYEw6eM', 'PD5AGl_w4sxqBiLdsio8z', 'Perimeter', '{xLgTP4RIICvvd_NXIhyt1,96w6Y2e1uWKMS-i_BNRUU,CHBrY3n9uY2na6ywXyzan}', 60, NULL, false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.session_tokens VALUES ('OUO8k6V4ZqjUtVAIYPqkxYEaE5kjWe9JGwIURbqbxiw', 'ijrEtQyNZbF_P2YutWUSz', 'access', 1, '2027-01-07 18:15:00+00');
INSERT INTO public.session_tokens VALUES ('TRXFWd2Xbj1OBqCClVPQQvTdT4s8KG5IQA3-lTRcW70', 'ijrEtQyNZbF_P2YutWUSz', 'refresh', 1, '2027-02-06 18:00:00+00');
INSERT INTO public.session_tokens VALUES ('28cp9Uh9Y_FlcifPJCOLq2zNp6OSZgcDOVDWDCWbYhs', '4Took3A3vlIlg_v-Ga_pu', 'access', 1, '2027-01-07 18:15:00+00');
INSERT INTO public.session_tokens VALUES ('uq5F39bXTCJSxGyzagP3EQKLSwDgxD0pOT4nnF99Gqc', '4Took3A3vlIlg_v-Ga_pu', 'refresh', 1, '2027-02-06 18:00:00+00');
INSERT INTO public.session_tokens VALUES ('t70E1hXJ7CUblpy__CF-g3ZnVgLmAJWeozZhUR-NFKs', 'C8Bszrk2Jm77hjXb9dR2g', 'access', 1, '2027-01-07 18:15:00+00');
INSERT INTO public.session_tokens VALUES ('B8ObS9bm1DmOABg2GmnzjO6supWA6NRyBT_AQGpojsY', 'C8Bszrk2Jm77hjXb9dR2g', 'refresh', 1, '2027-02-06 18:00:00+00');
INSERT INTO public.session_tokens VALUES ('1Xgx6r8EiTR_1d8cB_wlOzDdOBLKNYXRtbTXIDYFluY', 'a9Dir9jJutDiTeNG5uIIl', 'access', 1, '2027-01-07 18:15:00+00');
INSERT INTO public.session_tokens VALUES ('trE8gJ7OsqPcA5eRXiK6m6B5Ec8ltfcT_AUUDm-kzrM', 'a9Dir9jJutDiTeNG5uIIl', 'refresh', 1, '2027-02-06 18:00:00+00');
INSERT INTO public.session_tokens VALUES ('0jYPehPnMvzzzKJ-ApD1Zwhp7c9gSFQVw-L87g60Qj0', '3rc4HtTig62oVj5LuPGXi', 'access', 1, '2027-01-07 18:15:00+00');
INSERT INTO public.session_tokens VALUES ('VinNdO6c0dQuGu2WTfH3kiBLtS2OwhIJb7xsU8_jDx8', '3rc4HtTig62oVj5LuPGXi', 'refresh', 1, '2027-02-06 18:00:00+00');
INSERT INTO public.session_tokens VALUES ('suXXL9c-MKbxcwM5c-y9XFMXURMDa4DI8uu1cNWiX34', 'VMFv2o_jYlzsdtDEInUfs', 'access', 1, '2027-01-07 18:15:00+00');
INSERT INTO public.session_tokens VALUES ('S_w59OsOvSS5StuOwSkdKv2a5bLDwRK0on2V_nWb_3c', 'VMFv2o_jYlzsdtDEInUfs', 'refresh', 1, '2027-02-06 18:00:00+00');
INSERT INTO public.sessions VALUES ('ijrEtQyNZbF_P2YutWUSz', 'IOzTS98ivyWE7Vklnoj2U', 1);
INSERT INTO public.sessions VALUES ('4Took3A3vlIlg_v-Ga_pu', 'IW10oAyR2WFlAO0sy1s8f', 1);
INSERT INTO public.sessions VALUES ('C8Bszrk2Jm77hjXb9dR2g', 'dry-igU66Fa8tnxKKy30p', 1);
INSERT INTO public.sessions VALUES ('a9Dir9jJutDiTeNG5uIIl', 'xCNC5FxO6-0JBNfBaN5nF', 1);
INSERT INTO public.sessions VALUES ('3rc4HtTig62oVj5LuPGXi', 'qQrzYaN4LAxRDpBc6Ljvm', 1);
INSERT INTO public.sessions VALUES ('VMFv2o_jYlzsdtDEInUfs', 'qQrzYaN4LAxRDpBc6Ljvm', 1);
INSERT INTO public.shifts VALUES ('D9BhxyIIgpZy4R1CERhl-', 'AO-Sac3SE6UohfQhcKYK0', 'PD5AGl_w4sxqBiLdsio8z', 'rWps11IQLwD8LhWYEw6eM', 1, 'ocHnX5CseoZISZ4qkylKX', NULL, '2027-01-07 18:00:00+00', '2027-01-08 02:00:00+00', '2027-01-07 18:00:00+00', NULL, false, false, 'active', '{}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 18:00:00+00', '2027-01-07 18:00:00+00', 52.52, 13.405, '2027-01-07 18:00:00+00', 'P', 0, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.shifts VALUES ('D9BhxyIIgpZy4R1CERhl-', 'KtbQO68GO2hbTjoUKc9qe', 'PD5AGl_w4sxqBiLdsio8z', 'rWps11IQLwD8LhWYEw6eM', 1, 'KOYvqs7X-Q77L7-cagZM4', NULL, '2027-01-07 18:00:00+00', '2027-01-08 02:00:00+00', '2027-01-07 18:00:00+00', NULL, false, false, 'active', '{}', NULL, 52.52, 13.405, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 18:00:00+00', '2027-01-07 18:00:00+00', 52.52, 13.405, '2027-01-07 18:00:00+00', 'P', 0, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.sites VALUES ('D9BhxyIIgpZy4R1CERhl-', 'PD5AGl_w4sxqBiLdsio8z', 'jOtole6ztf37elFzLUcSp', 'Harbour depot', 52.52, 13.405, 'Europe/Berlin', false, NULL, NULL, NULL, '', '{}', 1, false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.sos_signals VALUES ('D9BhxyIIgpZy4R1CERhl-', '7ed1ff95-7739-47d6-a08e-26c50715f5bc', 'mqVqieoGo5OoFazurTMiP', '2027-01-07 18:00:00+00', NULL, NULL, NULL, NULL);
INSERT INTO public.stored_photos VALUES ('D9BhxyIIgpZy4R1CERhl-', 'org/D9BhxyIIgpZy4R1CERhl-/events/798e5e71-6bb2-4077-b565-45f1cfcd8e79/1.jpg', 'a932fa4f5e779d4aa510cae676f4ec16997df9611c40975230ec537e02be46e1');
INSERT INTO public.tasks VALUES ('D9BhxyIIgpZy4R1CERhl-', 'SugLoIZUhaPZjGycYROCx', 'PD5AGl_w4sxqBiLdsio8z', 'ocHnX5CseoZISZ4qkylKX', 'Lock the gate', '', NULL, 'assigned', NULL, NULL, NULL, NULL, NULL, NULL, false, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.users VALUES ('D9BhxyIIgpZy4R1CERhl-', '5w3HqIrIqStk4LsxbAMMI', 'IOzTS98ivyWE7Vklnoj2U', 'Ada Admin', 'admin', '{}', NULL, NULL, 'en', true, 'accepted', NULL, NULL, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.users VALUES ('D9BhxyIIgpZy4R1CERhl-', 'CafFCpM9pUU-8NpfP_KFh', 'dry-igU66Fa8tnxKKy30p', 'Sam Supervisor', 'supervisor', '{PD5AGl_w4sxqBiLdsio8z}', NULL, NULL, 'en', true, 'accepted', NULL, NULL, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.users VALUES ('D9BhxyIIgpZy4R1CERhl-', 'ocHnX5CseoZISZ4qkylKX', 'IW10oAyR2WFlAO0sy1s8f', 'Gina Guard', 'guard', '{PD5AGl_w4sxqBiLdsio8z}', NULL, '+49 170 1234567', 'en', true, 'accepted', NULL, NULL, 2, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.users VALUES ('D9BhxyIIgpZy4R1CERhl-', '--DVh_mfi16Dug2DIOwgF', 'xCNC5FxO6-0JBNfBaN5nF', 'Carla Client', 'client', '{}', 'jOtole6ztf37elFzLUcSp', NULL, 'en', true, 'accepted', NULL, NULL, 1, '2027-01-07 18:00:00+00', NULL);
INSERT INTO public.users VALUES ('D9BhxyIIgpZy4R1CERhl-', 'KOYvqs7X-Q77L7-cagZM4', 'qQrzYaN4LAxRDpBc6Ljvm', 'Paul Phone', 'guard', '{}', NULL, NULL, 'en', true, 'accepted', '2027-01-07 18:00:00+00', NULL, 1, '2027-01-07 18:00:00+00', NULL);
SELECT pg_catalog.setval('public.alert_entries_id_seq', 1, true);
SELECT pg_catalog.setval('public.audit_entries_id_seq', 29, true);
SELECT pg_catalog.setval('public.event_timeline_entries_id_seq', 1, false);
SELECT pg_catalog.setval('public.messages_sequence_number_seq', 1, true);
ALTER TABLE ONLY public.access_chips
    ADD CONSTRAINT access_chips_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_key UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alert_entries
    ADD CONSTRAINT alert_entries_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.assets
    ADD CONSTRAINT assets_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (org_id, at, id);
ALTER TABLE ONLY public.checkpoints
    ADD CONSTRAINT checkpoints_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.clients
    ADD CONSTRAINT clients_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_push_id_key UNIQUE (push_id);
ALTER TABLE ONLY public.event_counters
    ADD CONSTRAINT event_counters_pkey PRIMARY KEY (org_id, site_id);
ALTER TABLE ONLY public.event_timeline_entries
    ADD CONSTRAINT event_timeline_entries_pkey PRIMARY KEY (org_id, event_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_site_id_number_org_id_key UNIQUE (site_id, number, org_id);
ALTER TABLE ONLY public.instruction_confirmations
    ADD CONSTRAINT instruction_confirmations_pkey PRIMARY KEY (org_id, site_id, guard_id, instructions_version);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.operation_receipts
    ADD CONSTRAINT operation_receipts_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.organisations
    ADD CONSTRAINT organisations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.passes
    ADD CONSTRAINT passes_pkey PRIMARY KEY (id, org_id);
ALTER TABLE ONLY public.password_codes
    ADD CONSTRAINT password_codes_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.rejected_operations
    ADD CONSTRAINT rejected_operations_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.report_shares
    ADD CONSTRAINT report_shares_pdf_hash_key UNIQUE (pdf_hash);
ALTER TABLE ONLY public.report_shares
    ADD CONSTRAINT report_shares_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.report_shares
    ADD CONSTRAINT report_shares_verification_code_key UNIQUE (verification_code);
ALTER TABLE ONLY public.retention_policies
    ADD CONSTRAINT retention_policies_pkey PRIMARY KEY (org_id);
ALTER TABLE ONLY public.route_versions
    ADD CONSTRAINT route_versions_pkey PRIMARY KEY (org_id, route_id, version);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.sos_signals
    ADD CONSTRAINT sos_signals_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.stored_photos
    ADD CONSTRAINT stored_photos_pkey PRIMARY KEY (org_id, key);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.throttle_counters
    ADD CONSTRAINT throttle_counters_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (org_id, id);
ALTER TABLE ONLY public.welfare_checks
    ADD CONSTRAINT welfare_checks_pkey PRIMARY KEY (org_id, id);
CREATE INDEX access_chips_code_idx ON public.access_chips USING gin (code public.gin_trgm_ops);
CREATE INDEX access_chips_holder_id_idx ON public.access_chips USING btree (holder_id);
CREATE UNIQUE INDEX access_chips_lower_org_id_idx ON public.access_chips USING btree (lower(code), org_id) WHERE (deleted_at IS NULL);
CREATE INDEX access_chips_org_id_code_id_idx ON public.access_chips USING btree (org_id, code, id);
CREATE INDEX accounts_email_idx ON public.accounts USING gin (email public.gin_trgm_ops);
CREATE INDEX active_visits ON public.events USING btree (org_id, site_id) WHERE ((type = 'visit'::text) AND (checked_out_at IS NULL));
CREATE INDEX alert_entries_alert_id_idx ON public.alert_entries USING btree (alert_id);
CREATE INDEX alerts_created_at_id_idx ON public.alerts USING btree (created_at, id);
CREATE INDEX alerts_escalates_at_idx ON public.alerts USING btree (escalates_at) WHERE (escalates_at IS NOT NULL);
CREATE INDEX alerts_guard_id_type_idx ON public.alerts USING btree (guard_id, type);
CREATE INDEX alerts_org_id_created_at_id_idx ON public.alerts USING btree (org_id, created_at, id) WHERE (status <> 'resolved'::text);
CREATE INDEX alerts_shift_id_idx ON public.alerts USING btree (shift_id);
CREATE UNIQUE INDEX alerts_shift_id_type_org_id_idx ON public.alerts USING btree (shift_id, type, org_id) WHERE (status <> 'resolved'::text);
CREATE INDEX alerts_site_id_created_at_idx ON public.alerts USING btree (site_id, created_at);
CREATE INDEX alerts_type_created_at_idx ON public.alerts USING btree (type, created_at);
CREATE INDEX assets_name_serial_condition_idx ON public.assets USING gin (name public.gin_trgm_ops, serial public.gin_trgm_ops, condition public.gin_trgm_ops);
CREATE INDEX assets_org_id_name_id_idx ON public.assets USING btree (org_id, name, id);
CREATE INDEX assets_site_id_idx ON public.assets USING btree (site_id);
CREATE INDEX audit_entries_entity_id_idx ON public.audit_entries USING btree (entity_id) WHERE ((entity)::text <> 'pass'::text);
CREATE INDEX audit_entries_org_id_entity_action_at_idx ON public.audit_entries USING btree (org_id, entity, action, at) WHERE ((entity)::text <> 'pass'::text);
CREATE INDEX audit_entries_user_id_at_idx ON public.audit_entries USING btree (user_id, at);
CREATE INDEX checkpoints_name_idx ON public.checkpoints USING gin (name public.gin_trgm_ops);
CREATE UNIQUE INDEX checkpoints_nfc_uid_org_id_idx ON public.checkpoints USING btree (nfc_uid, org_id) WHERE (deleted_at IS NULL);
CREATE INDEX checkpoints_org_id_name_id_idx ON public.checkpoints USING btree (org_id, name, id);
CREATE UNIQUE INDEX checkpoints_qr_value_org_id_idx ON public.checkpoints USING btree (qr_value, org_id) WHERE (deleted_at IS NULL);
CREATE INDEX checkpoints_site_id_idx ON public.checkpoints USING btree (site_id);
CREATE INDEX devices_assigned_to_idx ON public.devices USING btree (assigned_to);
CREATE INDEX devices_label_idx ON public.devices USING gin (label public.gin_trgm_ops);
CREATE INDEX devices_session_id_idx ON public.devices USING btree (session_id);
CREATE INDEX events_by_category ON public.events USING btree (org_id, category, created_at);
CREATE INDEX events_by_number ON public.events USING btree (org_id, number);
CREATE INDEX events_by_reporter ON public.events USING btree (reporter_id);
CREATE INDEX events_by_severity ON public.events USING btree (org_id, severity, created_at);
CREATE INDEX events_by_shift ON public.events USING btree (org_id, shift_id);
CREATE INDEX events_by_site ON public.events USING btree (org_id, site_id, created_at, id);
CREATE INDEX events_by_text ON public.events USING gin (text public.gin_trgm_ops, visitor_name public.gin_trgm_ops);
CREATE INDEX events_by_time ON public.events USING btree (org_id, created_at, id);
CREATE INDEX events_by_type ON public.events USING btree (org_id, type, created_at);
CREATE INDEX events_synced_at_idx ON public.events USING btree (synced_at) WHERE (is_urgent AND (status = 'open'::text) AND (escalated_at IS NULL));
CREATE INDEX messages_guard_id_read_at_idx ON public.messages USING btree (guard_id, read_at);
CREATE INDEX messages_sequence_number_idx ON public.messages USING btree (sequence_number);
CREATE INDEX messages_shift_id_idx ON public.messages USING btree (shift_id) WHERE (is_from_guard AND (read_at IS NULL));
CREATE INDEX messages_shift_id_sequence_number_idx ON public.messages USING btree (shift_id, sequence_number);
CREATE INDEX messages_site_id_sequence_number_idx ON public.messages USING btree (site_id, sequence_number);
CREATE INDEX passes_org_id_idx ON public.passes USING btree (org_id) WHERE (reason IS NOT NULL);
CREATE INDEX passes_shift_id_idx ON public.passes USING btree (shift_id);
CREATE INDEX rejected_operations_received_at_idx ON public.rejected_operations USING btree (received_at);
CREATE INDEX report_shares_client_id_created_at_idx ON public.report_shares USING btree (client_id, created_at);
CREATE INDEX report_shares_org_id_created_at_id_idx ON public.report_shares USING btree (org_id, created_at, id);
CREATE INDEX routes_site_id_idx ON public.routes USING btree (site_id);
CREATE INDEX session_tokens_session_id_idx ON public.session_tokens USING btree (session_id);
CREATE INDEX sessions_account_id_idx ON public.sessions USING btree (account_id);
CREATE INDEX shifts_guard_id_planned_start_idx ON public.shifts USING btree (guard_id, planned_start);
CREATE INDEX shifts_planned_start_id_idx ON public.shifts USING btree (planned_start, id);
CREATE INDEX shifts_planned_start_idx ON public.shifts USING btree (planned_start) WHERE (cancelled_at IS NOT NULL);
CREATE INDEX shifts_site_id_id_idx ON public.shifts USING btree (site_id, id);
CREATE INDEX shifts_site_id_planned_start_idx ON public.shifts USING btree (site_id, planned_start);
CREATE INDEX shifts_status_planned_start_idx ON public.shifts USING btree (status, planned_start) WHERE ((status <> 'ended'::text) AND (cancelled_at IS NULL));
CREATE INDEX sites_client_id_idx ON public.sites USING btree (client_id);
CREATE INDEX sites_org_id_name_id_idx ON public.sites USING btree (org_id, name, id);
CREATE INDEX sos_signals_alert_id_idx ON public.sos_signals USING btree (alert_id);
CREATE INDEX tasks_assignee_id_completed_at_idx ON public.tasks USING btree (assignee_id, completed_at);
CREATE INDEX tasks_org_id_created_at_id_idx ON public.tasks USING btree (org_id, created_at, id);
CREATE INDEX tasks_shift_id_idx ON public.tasks USING btree (shift_id);
CREATE INDEX tasks_site_id_created_at_idx ON public.tasks USING btree (site_id, created_at);
CREATE INDEX tasks_status_created_at_idx ON public.tasks USING btree (status, created_at) WHERE (status <> 'done'::text);
CREATE INDEX tasks_title_idx ON public.tasks USING gin (title public.gin_trgm_ops);
CREATE INDEX unclosed_events ON public.events USING btree (org_id, created_at, id) WHERE (status <> 'closed'::text);
CREATE INDEX users_name_idx ON public.users USING gin (name public.gin_trgm_ops);
CREATE UNIQUE INDEX users_one_profile_per_account ON public.users USING btree (auth_id) WHERE (deleted_at IS NULL);
CREATE INDEX users_org_id_name_id_idx ON public.users USING btree (org_id, name, id);
CREATE INDEX welfare_checks_shift_id_occurred_at_idx ON public.welfare_checks USING btree (shift_id, occurred_at);
ALTER TABLE ONLY public.access_chips
    ADD CONSTRAINT access_chips_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.access_chips
    ADD CONSTRAINT access_chips_org_id_holder_id_fkey FOREIGN KEY (org_id, holder_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.alert_entries
    ADD CONSTRAINT alert_entries_org_id_alert_id_fkey FOREIGN KEY (org_id, alert_id) REFERENCES public.alerts(org_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.alert_entries
    ADD CONSTRAINT alert_entries_org_id_user_id_fkey FOREIGN KEY (org_id, user_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_org_id_acknowledged_by_fkey FOREIGN KEY (org_id, acknowledged_by) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_org_id_guard_id_fkey FOREIGN KEY (org_id, guard_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_org_id_resolved_by_fkey FOREIGN KEY (org_id, resolved_by) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.assets
    ADD CONSTRAINT assets_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.checkpoints
    ADD CONSTRAINT checkpoints_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.clients
    ADD CONSTRAINT clients_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_org_id_assigned_to_fkey FOREIGN KEY (org_id, assigned_to) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.event_counters
    ADD CONSTRAINT event_counters_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.event_timeline_entries
    ADD CONSTRAINT event_timeline_entries_org_id_event_id_fkey FOREIGN KEY (org_id, event_id) REFERENCES public.events(org_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.event_timeline_entries
    ADD CONSTRAINT event_timeline_entries_org_id_user_id_fkey FOREIGN KEY (org_id, user_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_org_id_handled_by_fkey FOREIGN KEY (org_id, handled_by) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_org_id_reporter_id_fkey FOREIGN KEY (org_id, reporter_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.instruction_confirmations
    ADD CONSTRAINT instruction_confirmations_org_id_guard_id_fkey FOREIGN KEY (org_id, guard_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.instruction_confirmations
    ADD CONSTRAINT instruction_confirmations_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_org_id_guard_id_fkey FOREIGN KEY (org_id, guard_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_org_id_sender_id_fkey FOREIGN KEY (org_id, sender_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.operation_receipts
    ADD CONSTRAINT operation_receipts_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.passes
    ADD CONSTRAINT passes_org_id_checkpoint_id_fkey FOREIGN KEY (org_id, checkpoint_id) REFERENCES public.checkpoints(org_id, id);
ALTER TABLE ONLY public.passes
    ADD CONSTRAINT passes_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.password_codes
    ADD CONSTRAINT password_codes_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rejected_operations
    ADD CONSTRAINT rejected_operations_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.rejected_operations
    ADD CONSTRAINT rejected_operations_org_id_user_id_fkey FOREIGN KEY (org_id, user_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.report_shares
    ADD CONSTRAINT report_shares_org_id_client_id_fkey FOREIGN KEY (org_id, client_id) REFERENCES public.clients(org_id, id);
ALTER TABLE ONLY public.report_shares
    ADD CONSTRAINT report_shares_org_id_created_by_fkey FOREIGN KEY (org_id, created_by) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.retention_policies
    ADD CONSTRAINT retention_policies_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.route_versions
    ADD CONSTRAINT route_versions_org_id_route_id_fkey FOREIGN KEY (org_id, route_id) REFERENCES public.routes(org_id, id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.session_tokens
    ADD CONSTRAINT session_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_org_id_guard_id_fkey FOREIGN KEY (org_id, guard_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_org_id_route_id_fkey FOREIGN KEY (org_id, route_id) REFERENCES public.routes(org_id, id);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_org_id_route_id_route_version_fkey FOREIGN KEY (org_id, route_id, route_version) REFERENCES public.route_versions(org_id, route_id, version);
ALTER TABLE ONLY public.shifts
    ADD CONSTRAINT shifts_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_org_id_client_id_fkey FOREIGN KEY (org_id, client_id) REFERENCES public.clients(org_id, id);
ALTER TABLE ONLY public.sites
    ADD CONSTRAINT sites_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.sos_signals
    ADD CONSTRAINT sos_signals_org_id_acknowledged_by_fkey FOREIGN KEY (org_id, acknowledged_by) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.sos_signals
    ADD CONSTRAINT sos_signals_org_id_alert_id_fkey FOREIGN KEY (org_id, alert_id) REFERENCES public.alerts(org_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.stored_photos
    ADD CONSTRAINT stored_photos_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_assignee_id_fkey FOREIGN KEY (org_id, assignee_id) REFERENCES public.users(org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_org_id_site_id_fkey FOREIGN KEY (org_id, site_id) REFERENCES public.sites(org_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_id_fkey FOREIGN KEY (auth_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_org_id_client_id_fkey FOREIGN KEY (org_id, client_id) REFERENCES public.clients(org_id, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_org_id_fkey FOREIGN KEY (org_id) REFERENCES public.organisations(id);
ALTER TABLE ONLY public.welfare_checks
    ADD CONSTRAINT welfare_checks_org_id_shift_id_fkey FOREIGN KEY (org_id, shift_id) REFERENCES public.shifts(org_id, id);
